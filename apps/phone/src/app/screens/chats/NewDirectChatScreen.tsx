import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MemberDirectory } from '../../components/MemberDirectory';
import { Screen } from '../../componentUI';
import { usePalette } from '../../theme';
import { useStyles } from './styles';
import { useOpenDirectChat } from './useOpenDirectChat';

export function NewDirectChatScreen() {
	const { t } = useTranslation(['chat', 'common']);
	const styles = useStyles();
	const palette = usePalette();
	const { open, isOpening } = useOpenDirectChat();
	const spinner = <ActivityIndicator aria-label={t('common:loading')} color={palette.accentText} style={styles.headerAction} />;
	return (
		<Screen aboveKeyboard title={t('list.newDirect')} actions={isOpening && spinner}>
			<MemberDirectory onPick={({ id }) => open(id)} />
		</Screen>
	);
}
