import { mark, palettes, signInPalette } from '@bim/look';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { accent, onAccent } = palettes.light;

const groundOf = (corner: number) => `
	<linearGradient id="ground" x2="1" y2="1"><stop stop-color="${accent}"/><stop offset="1" stop-color="${signInPalette.button[0]}"/></linearGradient>
	<rect width="100%" height="100%" rx="${corner}" fill="url(#ground)"/>`;

function markOf(scale: number, colour: string) {
	const margin = (mark.size * (1 - scale)) / 2;
	return `<path d="${mark.path}" fill="${colour}" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${scale})"/>`;
}

// Android crops its icon to the middle two thirds, and iOS rounds the corners itself.
const PICTURES = [
	{ name: 'icon', pixels: 1024, shapes: groundOf(0) + markOf(0.66, onAccent) },
	{ name: 'adaptive-icon', pixels: 1024, shapes: markOf(0.46, onAccent) },
	{ name: 'splash', pixels: 512, shapes: markOf(1, accent) },
	{ name: 'notification', pixels: 96, shapes: markOf(1, onAccent) },
	{ name: 'favicon', pixels: 96, shapes: groundOf(22) + markOf(0.74, onAccent) }
];

for (const { name, pixels, shapes } of PICTURES) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${mark.size} ${mark.size}">${shapes}</svg>`;
	await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`../../apps/phone/assets/${name}.png`, import.meta.url)));
}
