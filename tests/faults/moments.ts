import { expect } from '@playwright/test';

export const countOf = async (query) => (await query.count().get()).data().count;

/** Resolves as soon as a query has this many results, which is how a test finds the middle of some work. */
export const untilThereAre = (count, query) => expect.poll(() => countOf(query), { intervals: [10] }).toBeGreaterThanOrEqual(count);
