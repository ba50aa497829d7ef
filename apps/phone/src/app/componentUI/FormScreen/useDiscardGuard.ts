import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../Overlay';

/** Asks before leaving a screen with unsaved changes. Call the function that it returns to leave after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { confirm } = useOverlay();
	const mayLeave = useRef(false);

	usePreventRemove(isDirty, ({ data }) => {
		const leave = () => navigation.dispatch(data.action);
		if (mayLeave.current) return leave();
		const question = {
			title: t('discard.title'),
			message: t('discard.message'),
			confirmLabel: t('discard.confirm'),
			cancelLabel: t('discard.cancel')
		};
		void confirm({ ...question, destructive: true }).then((discards) => discards && leave());
	});

	return useCallback(() => void (mayLeave.current = true), []);
}
