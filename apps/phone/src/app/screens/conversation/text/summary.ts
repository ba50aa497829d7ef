import type { MessageKind } from '@bim/domain';
import type { Message } from '@bim/state';
import { i18n } from '@bim/text';
import { toOneLine } from './rich-text';

interface Content {
	kind: MessageKind;
	text?: string;
	isDeleted: boolean;
	isUnverified: boolean;
}

/** What a message says, in one line. */
export function summarise({ kind, text, isDeleted, isUnverified }: Content): string {
	if (isDeleted) return i18n.t('chat:message.deleted');
	if (isUnverified) return i18n.t('chat:message.unverified');
	return kind === 'text' || kind === 'system' ? toOneLine(text ?? '') : i18n.t(`chat:message.${kind}`);
}

/** The same for a message that may still be loading (undefined) or may no longer exist (null). */
export function summariseMessage(message: Message | null | undefined): string {
	if (!message) return i18n.t(message === null ? 'chat:message.missing' : 'chat:message.loading');
	return summarise({ kind: message.kind, text: message.body?.text, isDeleted: message.deletedAt !== null, isUnverified: message.isUnverified });
}
