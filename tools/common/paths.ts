import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const inRoot = (...parts: string[]) => path.join(ROOT, ...parts);

/** Everything below `.cache` can be deleted and is made again when needed. */
export const inCache = (...parts: string[]) => inRoot('.cache', ...parts);
