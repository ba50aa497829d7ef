const inBothThemes = {
	accent: '#5e65de',
	onAccent: '#ffffff',
	danger: '#c61e1b',
	online: '#42a869',
	groupAvatar: '#c35305',
	mentionBar: '#f0b132',
	mentionWash: '#f0b1321a',
	voiceButton: '#505cdc',
	offline: '#3f454b',
	scrim: '#00000080',
	successFill: '#b6e1c6',
	errorFill: '#efc3ca',
	warningFill: '#fbe3ad',
	onFill: '#070709'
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
	successText: '#14713d',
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
	successText: '#5fc98a',
	link: '#74b9ff',
	sender: '#17ac86',
	mentionFill: '#3b426e',
	highlight: '#5c4712',
	voicePill: '#4e5057'
};

export const palettes = { light, dark };

/** Grounds for a person's initial, in both themes. Orange is kept for rooms, and the accent for bots. */
export const initialFills = ['#677686', '#1f6fc5', '#0e7c86', '#2e7d4f', '#8a6d12', '#b8434f', '#b03a86', '#8048c7'];

/** Sign-in looks the same in both themes. */
export const signInPalette = {
	ground: ['#f0edfd', '#beb5f8', '#9774fa'],
	button: ['#501794', '#3e70a1'],
	buttonIdle: ['#6f6f7a', '#6f6f7a'],
	text: '#070709',
	hint: '#474747',
	field: '#f6f6f6',
	fieldBorder: '#cccccc',
	placeholder: '#6f6f6f',
	error: '#8f0000',
	errorBorder: '#ca0000'
} as const;
