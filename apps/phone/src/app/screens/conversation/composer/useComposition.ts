import type { Mention } from '@bim/domain';
import { messageTextField } from '@bim/domain';
import type { Message } from '@bim/state';
import {
	draftChanged,
	editMessage,
	noteTyping,
	selectDraft,
	selectIsForeground,
	sendMessage,
	useAppDispatch,
	useAppSelector,
	useAppStore
} from '@bim/state';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { toast } from '../../../componentUI';

const SAVE_AFTER_MS = 300;
const SAVE_AT_LEAST_EVERY_MS = 2000;

interface Writing {
	text: string;
	mentions?: Mention[];
}
type Draft = Writing & { replyToId?: string };
type Edit = Writing & { original: Message; isSaving?: boolean };

const NO_DRAFT: Draft = { text: '' };

/** Drops the space around the text, and the mentions whose names have been typed over. */
function finish({ text, mentions = [] }: Writing): Writing {
	const standing = mentions.filter(({ name }) => text.includes(`@${name}`));
	return { text: text.trim(), mentions: standing.length > 0 ? standing : undefined };
}

/** What is being written: the draft, or an edit laid over it. It lives here, and not in the store, so that a keystroke renders nothing else. */
export function useComposition(conversationId: string) {
	const store = useAppStore();
	const dispatch = useAppDispatch();
	const isForeground = useAppSelector(selectIsForeground);
	const [draft, setDraft] = useState<Draft>(() => selectDraft(store.getState(), conversationId) ?? NO_DRAFT);
	const [edit, setEdit] = useState<Edit>();
	const writing = edit ?? draft;

	const save = useDebouncedCallback((next: Draft) => dispatch(draftChanged({ conversationId, ...next })), SAVE_AFTER_MS, {
		maxWait: SAVE_AT_LEAST_EVERY_MS
	});
	useEffect(() => () => void save.flush(), [save, isForeground]);

	function changeDraft(next: Draft) {
		setDraft(next);
		save(next);
	}

	function write(change: Writing) {
		if (edit) return setEdit({ ...edit, ...change });
		changeDraft({ ...draft, ...change });
		if (change.text) dispatch(noteTyping(conversationId));
	}

	async function sendDraft() {
		changeDraft(NO_DRAFT);
		save.flush();
		try {
			await dispatch(sendMessage({ conversationId, kind: 'text', replyToId: draft.replyToId, ...finish(draft) }));
		} catch (error) {
			changeDraft(draft);
			toast.failure(error);
		}
	}

	async function saveEdit(current: Edit) {
		const next = finish(current);
		setEdit({ ...current, isSaving: true });
		try {
			if (next.text !== current.original.body?.text) await dispatch(editMessage({ conversationId, messageId: current.original.id, ...next }));
			setEdit((latest) => (latest?.isSaving ? undefined : latest));
		} catch (error) {
			setEdit((latest) => latest && { ...latest, isSaving: false });
			toast.failure(error);
		}
	}

	return {
		text: writing.text,
		mentions: writing.mentions ?? [],
		replyToId: draft.replyToId,
		edit,
		write,
		submit() {
			if (edit?.isSaving || !messageTextField.safeParse(writing.text).success) return;
			void (edit ? saveEdit(edit) : sendDraft());
		},
		replyTo(message: Message) {
			setEdit(undefined);
			changeDraft({ ...draft, replyToId: message.id });
		},
		beginEdit: (original: Message) => setEdit({ original, text: original.body?.text ?? '', mentions: original.body?.mentions }),
		/** Ends the edit, or else the reply. The draft's text stays either way. */
		dismiss: () => (edit ? setEdit(undefined) : changeDraft({ ...draft, replyToId: undefined }))
	};
}
