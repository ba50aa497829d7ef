import { SECOND_MS } from '@bim/domain';
import { showLatestMessages, showMessage, useAppDispatch } from '@bim/state';
import { i18n } from '@bim/text';
import { useCallback, useEffect, useState } from 'react';
import { toast } from '../../../componentUI';

const SPOTLIGHT_MS = 3 * SECOND_MS;

/**
 * Where the list starts: at an entry, or else at the newest message. A jump raises `serial`, which mounts the list afresh there.
 * Scrolling instead would miss, since the rows on the way have no measured height and pages keep arriving at both ends.
 */
export function useLanding(conversationId: string) {
	const dispatch = useAppDispatch();
	const [landing, setLanding] = useState<{ serial: number; key?: string }>({ serial: 0 });
	const landOn = useCallback((key?: string) => setLanding(({ serial }) => ({ serial: serial + 1, key })), []);

	useEffect(() => {
		if (!landing.key) return;
		const timer = setTimeout(() => setLanding({ serial: landing.serial }), SPOTLIGHT_MS);
		return () => clearTimeout(timer);
	}, [landing]);

	const jumpTo = useCallback(
		(messageId: string) => {
			const arrive = (exists: boolean) => (exists ? landOn(messageId) : toast.info(i18n.t('chat:message.missing')));
			dispatch(showMessage(conversationId, messageId)).then(arrive, toast.failure);
		},
		[dispatch, conversationId, landOn]
	);

	const jumpToLatest = useCallback(() => {
		dispatch(showLatestMessages(conversationId));
		landOn();
	}, [dispatch, conversationId, landOn]);

	return { landing, landOn, jumpTo, jumpToLatest };
}
