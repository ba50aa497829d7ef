import { SECOND_MS } from '@bim/domain';
import { showLatestMessages, showMessage, useAppDispatch } from '@bim/state';
import { i18n } from '@bim/text';
import type { Ref } from 'react';
import { memo, useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { toast } from '../../../componentUI';
import { TimelineList } from './TimelineList';

const SPOTLIGHT_MS = 3 * SECOND_MS;

export interface MessageListHandle {
	jumpTo: (messageId: string) => void;
}

/**
 * A jump mounts the list afresh at its target. Scrolling there would miss, since the rows on the way have no measured height and
 * pages keep arriving at both ends.
 */
export const MessageList = memo(function MessageList({ conversationId, ref }: { conversationId: string; ref: Ref<MessageListHandle> }) {
	const dispatch = useAppDispatch();
	const [landing, setLanding] = useState<{ serial: number; key?: string }>({ serial: 0 });

	const landOn = useCallback(
		(key?: string) => {
			if (!key) dispatch(showLatestMessages(conversationId));
			setLanding(({ serial }) => ({ serial: serial + 1, key }));
		},
		[dispatch, conversationId]
	);

	useEffect(() => {
		if (!landing.key) return;
		const timer = setTimeout(() => setLanding({ serial: landing.serial }), SPOTLIGHT_MS);
		return () => clearTimeout(timer);
	}, [landing]);

	useImperativeHandle(ref, () => ({
		jumpTo(messageId) {
			const arrive = (exists: boolean) => (exists ? landOn(messageId) : toast.info(i18n.t('chat:message.missing')));
			dispatch(showMessage(conversationId, messageId)).then(arrive, toast.failure);
		}
	}));

	return <TimelineList key={landing.serial} conversationId={conversationId} landingKey={landing.key} onJump={landOn} />;
});
