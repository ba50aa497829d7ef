import type { Standing } from '@bim/state';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Avatar, Text } from '../../../componentUI';
import { StandingTag } from './StandingTag';
import { useStyles } from './styles';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'avatarUrl' | 'kind'> {
	name: string;
	standing: Standing;
	description?: string | null;
}

/** The top of a member's or a room's screen. */
export function Portrait({ standing, description, ...avatar }: Props) {
	return (
		<View style={useStyles().portrait}>
			<Avatar {...avatar} size={72} />
			<Text role="heading" variant="hero" centered>
				{avatar.name}
			</Text>
			<StandingTag {...standing} />
			{!!description && (
				<Text tone="muted" centered>
					{description}
				</Text>
			)}
		</View>
	);
}
