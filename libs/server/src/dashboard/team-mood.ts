import type { MoodEntryDoc } from '@bim/domain';
import { sumBy } from 'es-toolkit';
import type { Org } from '../core/org';
import type { DayTotalsDoc } from './statistics';

const FEWEST_RESPONDENTS = 3;

export interface Period {
	first: string;
	last: string;
	days: number;
}

async function hasEnoughRespondents(org: Org, { first, last, days }: Period, answers: number): Promise<boolean> {
	// Each member answers at most once a day, so more answers than this cannot come from too few people.
	const mostFromTooFew = (FEWEST_RESPONDENTS - 1) * days;
	if (answers > mostFromTooFew) return true;
	if (answers < FEWEST_RESPONDENTS) return false;

	const entries = org.collection<MoodEntryDoc>('moods').where('date', '>=', first).where('date', '<=', last);
	const { docs } = await entries.limit(mostFromTooFew + 1).get();
	// An entry that the totals do not hold yet must not vouch for them.
	const uncounted = docs.length - answers;
	return new Set(docs.map((entry) => entry.data().memberId)).size - uncounted >= FEWEST_RESPONDENTS;
}

/** The mean score to one decimal, or null when so few have answered that it could give one of them away. */
export async function teamMood(org: Org, period: Period, totals: DayTotalsDoc[]): Promise<number | null> {
	const moods = totals.flatMap(({ date, mood }) => (mood && date >= period.first && date <= period.last ? [mood] : []));
	const answers = sumBy(moods, (mood) => mood.answers);
	if (!(await hasEnoughRespondents(org, period, answers))) return null;
	return Math.round((10 * sumBy(moods, (mood) => mood.sum)) / answers) / 10;
}
