import { expect, test } from 'vitest';
import { clockIn } from './words';

test.each([
	['Asia/Kolkata', 'Mar 1, 2027, 17:30'],
	['Asia/Not_On_This_Phone', 'Mar 1, 2027, 12:00 UTC']
])('noon UTC in %s reads %s', (timeZone, words) => {
	expect(clockIn(timeZone)(Date.parse('2027-03-01T12:00Z'))).toBe(words);
});
