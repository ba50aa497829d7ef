/** Text without the differences that nobody can see. */
export const tidyText = (text: string) =>
	text
		.replace(/\u200b/g, '')
		.replace(/\s+/g, ' ')
		.trim()
		.normalize('NFC');

/** The form in which department names are compared. Accents still tell two names apart. */
export const departmentKey = (name: string) => tidyText(name).normalize('NFKC').toLowerCase();
