import { fontSize, radius, space, TOUCH_TARGET } from '@bim/look';
import { Platform } from 'react-native';
import { themedStyles } from '../../../theme';

export const AVATAR_SIZE = 40;

const MENTION_BAR = 2;
const INDENT = space.md + AVATAR_SIZE + space.lg;
const CLEAR_AT_RIGHT = 30;
const LINE = 20;
const CHIP_HEIGHT = 30;

// A browser would otherwise take a sideways swipe for itself, and show a hand over text that is there to be read.
const IN_BROWSER: object = Platform.OS === 'web' ? { touchAction: 'pan-y pinch-zoom', cursor: 'auto', outlineOffset: -2 } : {};

/** Gives something low a full-height target that takes up no more room than it does. */
const targetAround = (height: number) => ({ minHeight: TOUCH_TARGET, marginVertical: (height - TOUCH_TARGET) / 2 });

export const useStyles = themedStyles((palette) => {
	const small = { fontSize: fontSize.small, color: palette.timestamp };
	return {
		// The avatar, the time and the status hang in the padding, so that a row is one flat view.
		row: {
			...IN_BROWSER,
			paddingVertical: 3,
			paddingLeft: INDENT,
			paddingRight: CLEAR_AT_RIGHT,
			borderLeftWidth: MENTION_BAR,
			borderLeftColor: 'transparent'
		},
		leading: { marginTop: space.md },
		hovered: { backgroundColor: palette.pressed },
		pressed: { backgroundColor: palette.pressed },
		mentioned: { backgroundColor: palette.mentionWash, borderLeftColor: palette.mentionBar },
		spotlit: { backgroundColor: palette.accentTint, borderLeftColor: palette.accent },

		byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: 2, marginRight: space.md - CLEAR_AT_RIGHT },
		avatar: { position: 'absolute', top: -1, left: -AVATAR_SIZE - space.lg - 2, padding: 2 },
		sender: { flexShrink: 1, color: palette.sender, fontSize: fontSize.body, lineHeight: LINE, fontWeight: '700' },
		botTag: {
			paddingHorizontal: space.xs,
			paddingVertical: 1,
			borderRadius: radius.chip,
			backgroundColor: palette.accent,
			color: palette.onAccent,
			fontSize: fontSize.tiny,
			fontWeight: '700',
			flexShrink: 0
		},
		time: small,
		bylineTime: { ...small, flexGrow: 1, flexShrink: 0 },
		gutterTime: {
			...small,
			position: 'absolute',
			top: 3,
			left: 0,
			width: INDENT - 2,
			textAlign: 'center',
			fontSize: fontSize.tiny,
			lineHeight: LINE
		},
		flag: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, minHeight: LINE },
		cornerMark: { position: 'absolute', top: 6, right: space.md },
		marker: { color: palette.muted, fontSize: fontSize.body, lineHeight: LINE, fontStyle: 'italic' },
		failedLabel: { ...small, color: palette.dangerText, fontWeight: '700' },
		failure: { ...small, color: palette.dangerText, lineHeight: 18 },

		replyLine: { ...targetAround(24), flexDirection: 'row', alignItems: 'center', gap: space.xs },
		connector: {
			position: 'absolute',
			top: '50%',
			left: -space.lg - AVATAR_SIZE / 2 - 1,
			width: 29,
			height: 11,
			borderTopWidth: 2,
			borderLeftWidth: 2,
			borderTopLeftRadius: 7,
			borderColor: palette.border
		},
		quotedName: { ...small, flexShrink: 0, maxWidth: '40%', color: palette.sender, fontWeight: '600' },
		quotedText: { ...small, flexShrink: 1, color: palette.muted },

		reactions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginVertical: space.xxs },
		reactionTarget: { ...targetAround(CHIP_HEIGHT), justifyContent: 'center' },
		reaction: {
			flexDirection: 'row',
			alignItems: 'center',
			gap: space.xxs,
			minWidth: TOUCH_TARGET,
			minHeight: CHIP_HEIGHT,
			paddingHorizontal: space.sm,
			borderRadius: radius.card,
			borderWidth: 1,
			borderColor: palette.hairline,
			backgroundColor: palette.control
		},
		ownReaction: { borderColor: palette.accentText, backgroundColor: palette.accentTint },
		reactionEmoji: { fontSize: fontSize.large, color: palette.strong },
		reactionCount: { ...small, color: palette.strong, fontWeight: '600' },

		hoverBar: {
			position: 'absolute',
			top: 0,
			right: CLEAR_AT_RIGHT,
			flexDirection: 'row',
			overflow: 'hidden',
			borderRadius: space.sm,
			borderWidth: 1,
			borderColor: palette.border,
			backgroundColor: palette.raised
		},
		hoverButton: { width: 36, height: 24, alignItems: 'center', justifyContent: 'center' },

		notice: { flexDirection: 'row', paddingTop: space.lg, paddingBottom: 2, paddingRight: CLEAR_AT_RIGHT },
		noticeIcon: { width: MENTION_BAR + INDENT, alignItems: 'center' },
		noticeText: { flex: 1, color: palette.muted, fontSize: fontSize.body - 1, lineHeight: 18, textAlign: 'left', writingDirection: 'ltr' }
	};
});
