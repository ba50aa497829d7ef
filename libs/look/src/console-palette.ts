const inBothThemes = { accent: '#5865f2', accentHover: '#4752c4', onAccent: '#ffffff', danger: '#c61e1b' };

const light = {
	...inBothThemes,
	page: '#ffffff',
	card: '#ffffff',
	tableHeader: '#f9fafb',
	border: '#e5e7eb',
	fieldBorder: '#8b919c',
	text: '#000000',
	secondary: '#6b7280',
	accentText: '#4957f2',
	activeFill: '#e8effd',
	dangerText: '#c61e1b',
	successText: '#14713d',
	warningText: '#8a5a00',
	grid: '#e5e5e5'
};

const dark: typeof light = {
	...inBothThemes,
	page: '#313338',
	card: '#2b2d31',
	tableHeader: '#1e1f22',
	border: '#4d4f52',
	fieldBorder: '#80848e',
	text: '#ffffff',
	secondary: '#b5bac1',
	accentText: '#c9cdfb',
	activeFill: '#3c4370',
	dangerText: '#f58b88',
	successText: '#5fc98a',
	warningText: '#f0b132',
	grid: '#4d4f52'
};

export const consolePalettes = { light, dark };
