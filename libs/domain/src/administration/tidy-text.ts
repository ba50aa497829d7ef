/** Text without the differences that nobody can see. */
export const tidyText = (text: string) =>
	text
		.replace(/\u200b/g, '')
		.replace(/\s+/g, ' ')
		.trim()
		.normalize('NFC');

/** Normalising can turn one character into 18, and Firestore compares at most 1,500 bytes. */
const LONGEST_KEY = 300;

/** The form in which department names are compared. Accents still tell two names apart. */
export const departmentKey = (name: string) => Array.from(tidyText(name).normalize('NFKC').toLowerCase()).slice(0, LONGEST_KEY).join('');
