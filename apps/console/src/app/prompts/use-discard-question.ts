import { useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';

/** Asks whether typed text may be lost, then calls `onDiscard` or `onKeep`. */
export function useDiscardQuestion() {
	const { t } = useTranslation();
	const { ask } = useDesk();
	const answers = [{ value: 'discard', label: t('discard.confirm'), destructive: true }];
	return (onDiscard: () => void, onKeep?: () => void) =>
		void ask({ title: t('discard.title'), message: t('discard.message'), answers }).then(onDiscard, () => onKeep?.());
}
