import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './styles';

export interface RowProps {
	title: string;
	description?: string;
	icon?: IconName;
	/** Takes the place of the icon. */
	leading?: ReactNode;
	destructive?: boolean;
	disabled?: boolean;
}

export function RowLabel({ title, description, icon, leading, destructive, disabled }: RowProps) {
	const styles = useStyles();
	const enabledTone = destructive ? 'dangerText' : 'strong';
	const tone = disabled ? 'muted' : enabledTone;
	return (
		<View style={styles.label}>
			{leading ?? (icon && <Icon name={icon} size={22} tone={tone} />)}
			<View style={styles.words}>
				<Text variant="label" tone={tone}>
					{title}
				</Text>
				{!!description && <Text variant="caption">{description}</Text>}
			</View>
		</View>
	);
}
