import { describe, expect, test } from 'vitest';
import { avatarFills, consolePalettes, palettes, signInPalette } from '.';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
	const [red, green, blue] = [1, 3, 5]
		.map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
	const levels = colours.map((colour) => luminance(colour) + 0.05);
	return Math.max(...levels) / Math.min(...levels);
}

const unreadablePairs = (palette, textsByGround) =>
	Object.entries(textsByGround).flatMap(([ground, texts]) =>
		texts.filter((text) => contrast(palette[text], palette[ground]) < 4.5).map((text) => `${text} on ${ground}`)
	);

const EVERYDAY = ['strong', 'text', 'muted', 'accentText', 'dangerText', 'warningText', 'successText', 'link'];
const under = (text, grounds) => Object.fromEntries(grounds.map((ground) => [ground, [text]]));

test('the measure agrees with known ratios', () => {
	expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
	expect(contrast('#ffffff', '#777777')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'])('in the %s theme, text keeps a contrast of 4.5', (theme) => {
	test('on the phone', () => {
		const textsByGround = {
			surface: [...EVERYDAY, 'timestamp', 'sender'],
			backdrop: [...EVERYDAY, 'timestamp', 'sender'],
			pressed: EVERYDAY,
			raised: ['strong', 'tabIdle', 'accentText'],
			control: ['strong', 'text', 'muted'],
			accentTint: ['strong', 'muted', 'accentText'],
			mentionFill: ['link'],
			highlight: ['strong', 'text'],
			...under('onAccent', ['accent', 'danger', 'voicePill', 'voiceButton', 'offline']),
			...under('strong', ['successFill', 'warningFill', 'errorFill'])
		};
		expect(unreadablePairs(palettes[theme], textsByGround)).toEqual([]);
	});

	test('in the console', () => {
		const texts = ['text', 'secondary', 'accentText', 'dangerText', 'successText', 'warningText'];
		const textsByGround = {
			page: texts,
			card: texts,
			tableHeader: texts,
			activeFill: ['accentText'],
			...under('onAccent', ['accent', 'accentHover', 'danger'])
		};
		expect(unreadablePairs(consolePalettes[theme], textsByGround)).toEqual([]);
	});
});

test('an initial keeps a contrast of 4.5 on each of its grounds', () => {
	expect(avatarFills.filter((fill) => contrast(fill, palettes.light.onAccent) < 4.5)).toEqual([]);
});

test('text on Sign-in keeps a contrast of 4.5 down the gradient', () => {
	const { ground, button } = signInPalette;
	const colours = {
		...signInPalette,
		middle: ground[1],
		foot: ground[2],
		buttonEnd: button[1],
		label: palettes.light.onAccent
	};
	const textsByGround = { field: ['text', 'placeholder'], middle: ['hint', 'error'], foot: ['text'], ...under('label', ['buttonEnd']) };
	expect(unreadablePairs(colours, textsByGround)).toEqual([]);
});
