import type { Mention } from '@bim/domain';
import { i18n } from '@bim/text';
import type { ReactNode } from 'react';
import { Fragment, memo } from 'react';
import { Text, View } from 'react-native';
import { runsRightToLeft } from './direction';
import { linkProps } from './link-props';
import type { Span } from './rich-text';
import { isOnlyEmoji, isPlainText, parseRichText, textOf } from './rich-text';
import { useStyles } from './styles';

interface Props {
	text: string;
	mentions?: Mention[];
	isEdited: boolean;
	onPressMention: (memberId: string) => void;
}

export const RichText = memo(function RichText({ text, mentions, isEdited, onPressMention }: Props) {
	const styles = useStyles();
	const editedMark = isEdited && <Text style={styles.edited}> {i18n.t('chat:message.edited')}</Text>;

	function renderParagraph(words: string, content: ReactNode, isLast: boolean, key?: number) {
		return (
			<Text key={key} style={isOnlyEmoji(words) ? styles.emoji : runsRightToLeft(words) ? styles.rightToLeft : styles.paragraph}>
				{content}
				{isLast && editedMark}
			</Text>
		);
	}

	function renderSpan({ text: words, bold, italic, code, href, memberId }: Span, index: number) {
		if (!(bold || italic || code || href || memberId)) return <Fragment key={index}>{words}</Fragment>;
		return (
			<Text
				key={index}
				style={[bold && styles.bold, italic && styles.italic, code && styles.code, !!href && styles.link, !!memberId && styles.mention]}
				onPress={memberId ? () => onPressMention(memberId) : undefined}
				{...(href && linkProps(href))}
			>
				{words}
			</Text>
		);
	}

	if (isPlainText(text)) return renderParagraph(text, text, true);

	const blocks = parseRichText(text, mentions);
	return (
		<View style={styles.blocks}>
			{blocks.map((block, index) =>
				block.kind === 'paragraph' ? (
					renderParagraph(textOf(block.spans), block.spans.map(renderSpan), index === blocks.length - 1, index)
				) : (
					<View key={index} style={styles.codeBlock}>
						{!!block.caption && <Text style={styles.codeCaption}>{block.caption}</Text>}
						<Text style={styles.codeText}>{block.text}</Text>
					</View>
				)
			)}
			{blocks.at(-1)?.kind === 'code' && editedMark}
		</View>
	);
});
