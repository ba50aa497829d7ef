const LONGEST_WHOLE = 20;

/** For a line that has more to say after the name: a long one gives way to its first word. */
export const shortName = (name: string): string => (name.length > LONGEST_WHOLE ? name.replace(/,?\s.*/, '') : name);
