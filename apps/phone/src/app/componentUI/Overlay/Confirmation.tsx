import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { useStyles } from './styles';

export interface Question {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	destructive?: boolean;
}

export function Confirmation({
	title,
	message,
	confirmLabel,
	cancelLabel,
	destructive,
	onAnswer
}: Question & { onAnswer: (agrees: boolean) => void }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Dialog title={title} onClose={() => onAnswer(false)}>
			{!!message && (
				<Text centered style={styles.question}>
					{message}
				</Text>
			)}
			<Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
			<Button kind="secondary" label={cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
		</Dialog>
	);
}
