import { radius, space } from '@bim/look';
import { clamp } from 'es-toolkit';
import { themedStyles } from '../../../theme';

export const TILE_SIDE = 240;
export const MAP_HEIGHT = 150;

/** A tile has its final size before its picture arrives, so the list never jumps. Very long pictures are cropped. */
export function tileSize(width = 4, height = 3) {
	const ratio = clamp(width / height, 0.6, 2.4);
	return ratio >= 1 ? { width: TILE_SIDE, height: Math.round(TILE_SIDE / ratio) } : { width: Math.round(TILE_SIDE * ratio), height: TILE_SIDE };
}

export const useStyles = themedStyles((palette) => ({
	content: { alignItems: 'flex-start', marginTop: space.xxs },
	tile: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.md, borderRadius: radius.chip, overflow: 'hidden' },
	photo: { backgroundColor: palette.control },
	video: { backgroundColor: palette.offline },
	play: { padding: space.md, borderRadius: radius.round, backgroundColor: palette.scrim },
	length: { position: 'absolute', left: space.md, bottom: space.sm, flexDirection: 'row', alignItems: 'center', gap: space.xxs },
	card: { width: TILE_SIDE, marginTop: space.xxs, borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.control },
	stillMap: { pointerEvents: 'none' },
	caption: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	upload: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
	percent: { minWidth: 30, fontVariant: ['tabular-nums'] }
}));
