import { characterCount, LIMITS } from '@bim/domain';
import type { Member, Message } from '@bim/state';
import { selectConversation, useAppSelector } from '@bim/state';
import { uniqBy } from 'es-toolkit';
import type { ComponentRef, Ref } from 'react';
import { memo, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AttachButton, VoiceButton } from '../../../components/media';
import { IconButton } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { runsRightToLeft } from '../text/direction';
import { EditBanner, LengthNote, ReplyBanner } from './Banners';
import { fieldProps } from './field-props';
import { completeMention, mentionQueryAt } from './mention-query';
import type { MentionPickerHandle } from './MentionPicker';
import { MentionPicker } from './MentionPicker';
import { useStyles } from './styles';
import { useComposition } from './useComposition';

const COUNT_FROM = LIMITS.messageLength - 200;

export interface ComposerHandle {
	replyTo: (message: Message) => void;
	edit: (message: Message) => void;
}

interface Props {
	conversationId: string;
	autoFocus: boolean;
	ref: Ref<ComposerHandle>;
}

const SubmitButton = memo(function SubmitButton({ isEdit, ...rest }: { isEdit: boolean; disabled?: boolean; onPress: () => void }) {
	const { t } = useTranslation('chat');
	return <IconButton {...rest} kind="accent" icon={isEdit ? 'check' : 'send'} label={t(isEdit ? 'composer.saveEdit' : 'composer.send')} />;
});

export const Composer = memo(function Composer({ conversationId, autoFocus, ref }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const palette = usePalette();
	const field = useRef<ComponentRef<typeof TextInput>>(null);
	const picker = useRef<MentionPickerHandle>(null);
	const isRoom = useAppSelector((state) => selectConversation(state, conversationId)?.type === 'room');
	const { text, mentions, replyToId, edit, write, submit, replyTo, beginEdit, dismiss } = useComposition(conversationId);
	// Counted from the end, the caret stays put while one types, and so costs no second render.
	const [afterCaret, setAfterCaret] = useState(0);

	const mentionQuery = isRoom ? mentionQueryAt(text, text.length - afterCaret) : null;
	const length = text.length > COUNT_FROM ? characterCount(text) : 0;
	const hasText = text.trim() !== '';

	useImperativeHandle(ref, () => {
		const focusing = (start: (message: Message) => void) => (message: Message) => {
			start(message);
			field.current?.focus();
		};
		return { replyTo: focusing(replyTo), edit: focusing(beginEdit) };
	});

	function mention({ id, displayName }: Member) {
		if (!mentionQuery) return;
		const all = uniqBy([{ memberId: id, name: displayName }, ...mentions], ({ memberId }) => memberId);
		write({ text: completeMention(text, mentionQuery, displayName), mentions: all });
		field.current?.focus();
	}

	function takeKey(key: string): boolean {
		if (picker.current?.takeKey(key)) return true;
		if (key === 'Enter') submit();
		if (key === 'Escape') dismiss();
		return key === 'Enter';
	}

	// These keep their identity, so that a keystroke renders the field and nothing beside it.
	const attachButton = useMemo(() => <AttachButton conversationId={conversationId} />, [conversationId]);
	const voiceButton = useMemo(() => <VoiceButton conversationId={conversationId} />, [conversationId]);
	const submitLatest = useLatestCallback(submit);
	const labels = useMemo(() => ({ 'aria-label': t('composer.label'), placeholder: t('composer.placeholder') }), [t]);
	const platformProps = fieldProps(text, takeKey);

	return (
		<View style={styles.composer}>
			{mentionQuery && <MentionPicker ref={picker} conversationId={conversationId} search={mentionQuery.search} onPick={mention} />}
			{edit && <EditBanner original={edit.original} isChanged={text !== edit.original.body?.text} onCancel={dismiss} />}
			{!edit && !!replyToId && <ReplyBanner conversationId={conversationId} messageId={replyToId} onCancel={dismiss} />}
			{length > COUNT_FROM && <LengthNote length={length} />}
			<View style={styles.row}>
				{!edit && attachButton}
				<TextInput
					{...platformProps}
					{...labels}
					ref={field}
					multiline
					autoFocus={autoFocus}
					placeholderTextColor={palette.muted}
					value={text}
					onChangeText={(next) => write({ text: next })}
					onSelectionChange={isRoom ? ({ nativeEvent }) => setAfterCaret(Math.max(0, text.length - nativeEvent.selection.end)) : undefined}
					style={[styles.field, platformProps.style, runsRightToLeft(text) && styles.rightToLeft]}
				/>
				{hasText || edit ? (
					<SubmitButton isEdit={!!edit} disabled={!hasText || length > LIMITS.messageLength || edit?.isSaving} onPress={submitLatest} />
				) : (
					voiceButton
				)}
			</View>
		</View>
	);
});
