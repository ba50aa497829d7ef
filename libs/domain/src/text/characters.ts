/** Counts code points, so that an emoji outside the basic plane is one character and not two. */
export const characterCount = (text: string): number => Array.from(text).length;
