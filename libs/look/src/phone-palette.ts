const inBothThemes = {
	accent: '#5e65de',
	onAccent: '#ffffff',
	danger: '#c61e1b',
	online: '#42a869',
	mentionBar: '#f0b132',
	mentionWash: '#f0b1321a',
	voiceButton: '#505cdc',
	offline: '#3f454b',
	scrim: '#00000080'
};

const light = {
	...inBothThemes,
	backdrop: '#f4f4f8',
	surface: '#ffffff',
	raised: '#fefdfe',
	control: '#f2f3f6',
	hairline: '#ededf1',
	border: '#d2d3da',
	pressed: '#f0f0f0',
	strong: '#070709',
	text: '#29292b',
	muted: '#606065',
	timestamp: '#686e7a',
	tabIdle: '#6c7077',
	accentText: '#4f56d6',
	accentTint: '#ecedfc',
	dangerText: '#c61e1b',
	warningText: '#a84604',
	successText: '#14713d',
	errorFill: '#efc3ca',
	warningFill: '#fdeec9',
	successFill: '#b6e1c6',
	link: '#005fc2',
	sender: '#117c61',
	mentionFill: '#d1e0ff',
	highlight: '#fbe3ad',
	voicePill: '#73757b'
};

export type Palette = typeof light;

const dark: Palette = {
	...inBothThemes,
	backdrop: '#121218',
	surface: '#1c1d23',
	raised: '#26272f',
	control: '#383a43',
	hairline: '#2a2d31',
	border: '#464853',
	pressed: '#2b2c34',
	strong: '#dfe0e4',
	text: '#cccccc',
	muted: '#a5a5aa',
	timestamp: '#949aa4',
	tabIdle: '#aeaeae',
	accentText: '#8a90ea',
	accentTint: '#25274a',
	dangerText: '#f0706d',
	warningText: '#f2a25c',
	successText: '#5fc98a',
	errorFill: '#5e2429',
	warningFill: '#453713',
	successFill: '#1c4a30',
	link: '#74b9ff',
	sender: '#17ac86',
	mentionFill: '#3b426e',
	highlight: '#5c4712',
	voicePill: '#4e5057'
};

export const palettes = { light, dark };

/** Sign-in looks the same in both themes. */
export const signInPalette = {
	ground: ['#f0edfd', '#beb5f8', '#9774fa'],
	button: ['#501794', '#3e70a1'],
	text: '#070709',
	hint: '#474747',
	field: '#f6f6f6',
	fieldBorder: '#cccccc',
	placeholder: '#6f6f6f',
	error: '#8f0000',
	errorBorder: '#ca0000'
} as const;
