import type { Subject } from '../core/subject';
import { readOrganisation } from '../organisation/read-organisation';
import { countMessage, forgetCountedEvents } from './count';
import { dashboardFigures } from './figures';

export const dashboard: Subject = {
	handlers: {
		async 'dashboard.get'({ org }, { days }) {
			const { timeZone } = await readOrganisation(org);
			return dashboardFigures(org, timeZone, days, Date.now());
		}
	},
	onMessageCreated: countMessage,
	sweep: forgetCountedEvents
};
