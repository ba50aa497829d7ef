/** Grounds for a person's initial or a room's glyph, in both themes. The accent is kept for bots. */
export const avatarFills = ['#c35305', '#1f6fc5', '#0e7c86', '#2e7d4f', '#8a6d12', '#b8434f', '#b03a86', '#8048c7'];

/** A name has the same ground on every device, and in the console. */
export const avatarFillOf = (name: string) =>
	avatarFills[Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarFills.length];
