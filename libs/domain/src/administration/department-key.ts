/** The form in which department names are compared. Accents still tell two names apart. */
export const departmentKey = (name: string) => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
