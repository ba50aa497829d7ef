import { selectMe, selectOrganisation, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, MenuGroup, SkeletonRows, Text, Touchable } from '../../../componentUI';
import { styles } from './styles';

export function ProfileCard({ onPress }: { onPress: () => void }) {
	const { t } = useTranslation('settings');
	const me = useAppSelector(selectMe);
	const organisation = useAppSelector(selectOrganisation);
	if (!me) return <SkeletonRows count={1} />;

	return (
		<MenuGroup>
			<Touchable feedback="fill" aria-label={t('profile.open', { name: me.displayName })} onPress={onPress} style={styles.profile}>
				<Avatar name={me.displayName} avatarUrl={me.avatarUrl} size={60} />
				<View style={styles.words}>
					<Text variant="title" numberOfLines={2}>
						{me.displayName}
					</Text>
					<Text variant="caption" numberOfLines={1}>
						{me.email}
					</Text>
					<Text variant="caption" numberOfLines={1}>
						{organisation?.name}
					</Text>
				</View>
				<Icon name="chevron-right" tone="muted" />
			</Touchable>
		</MenuGroup>
	);
}
