import { expect, test } from 'vitest';
import { filesToEvict } from './eviction';

const MIB = 1024 * 1024;
const file = (details = {}) => ({ conversationId: 'room', createdAt: 100, sizeBytes: 1, ...details });
const filesOf = (count, details = {}) => Object.fromEntries(Array.from({ length: count }, (_, index) => [`file-${index}`, file(details)]));

test('a full cache loses its earliest videos, and keeps the thumbnails that still fit', () => {
	expect(filesToEvict({ thumbnail: file(), ...filesOf(7, { sizeBytes: 90 * MIB }) }, 0)).toEqual(['file-1', 'file-0']);
});

test('the number of files is bounded too', () => {
	expect(filesToEvict(filesOf(2001), 0)).toEqual(['file-0']);
});

test('retention takes older files, but no avatar', () => {
	expect(filesToEvict({ old: file({ createdAt: 5 }), avatar: file({ createdAt: 5, conversationId: null }), recent: file() }, 50)).toEqual(['old']);
});
