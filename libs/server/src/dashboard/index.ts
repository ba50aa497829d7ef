import type { Subject } from '../core/subject';
import { countMessage, forgetCountedEvents } from './count';
import { dashboardFigures } from './figures';

export { countMessage, countMood } from './count';
export { dashboardFigures };

export const dashboard: Subject = {
	handlers: {
		async 'dashboard.get'({ org }, { days }) {
			const organisation = (await org.ref.get()).data();
			return dashboardFigures(org, organisation?.timeZone ?? 'UTC', days, Date.now());
		}
	},
	onMessageCreated: countMessage,
	sweep: forgetCountedEvents
};
