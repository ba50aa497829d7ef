import { selectChatPreview, selectDraft, selectMyId, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { shortName } from '../../conversation/people/short-name';
import { useSender } from '../../conversation/people/useSender';
import { toOneLine } from '../../conversation/text/rich-text';
import { summarise } from '../../conversation/text/summary';

/** The second line of a chat row. `flag` names what still waits for the member: a draft, or a message that has not gone. */
export function usePreviewLine(conversationId: string, isRoom: boolean, isOpen: boolean): { flag?: 'draft' | 'sending' | 'failed'; text: string } {
	const { t } = useTranslation('chat');
	const myId = useAppSelector(selectMyId);
	const preview = useAppSelector((state) => selectChatPreview(state, conversationId));
	const draft = useAppSelector((state) => (isOpen ? undefined : selectDraft(state, conversationId)?.text.trim()));
	const sender = useSender(preview?.senderId, preview?.senderName);

	if (draft && preview?.status !== 'failed') return { flag: 'draft', text: toOneLine(draft) };
	if (!preview) return { text: t('list.noMessages') };

	const text = summarise(preview);
	if (preview.status !== 'sent') return { flag: preview.status, text };
	const isMine = preview.senderId === myId;
	const namesSender = (isMine || (isRoom && !sender.isLoading)) && preview.kind !== 'system' && !preview.isDeleted && text !== '';
	return { text: namesSender ? t('list.from', { name: isMine ? t('people.you') : shortName(sender.name), text }) : text };
}
