import type { Conversation } from '@bim/state';
import { selectOrganisation, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Banner, Text } from '../../../componentUI';
import { useStyles } from './styles';

export function RoomSummary({ room: { name, description, archived } }: { room: Conversation }) {
	const { t } = useTranslation('rooms');
	const styles = useStyles();
	const hasWebhook = useAppSelector((state) => selectOrganisation(state)?.webhookActive);

	return (
		<>
			<View style={styles.summary}>
				<Avatar kind="group" name={name ?? ''} size={80} />
				<Text selectable variant="hero" centered style={styles.words}>
					{name}
				</Text>
				{!!description && (
					<Text selectable tone="muted" centered style={styles.words}>
						{description}
					</Text>
				)}
			</View>
			{archived && <Banner kind="warning" message={t('details.archived')} />}
			{hasWebhook && <Banner message={t('details.webhook')} />}
		</>
	);
}
