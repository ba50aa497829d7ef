import { audit } from './audit';
import { sweepRateCounters } from './core/rate-limit';
import type { Subject } from './core/subject';
import { dashboard } from './dashboard';
import { departments } from './departments';
import { devices } from './devices';
import { imports } from './imports';
import { integrations } from './integrations';
import { jobProgress } from './jobs';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { notifications } from './notifications';
import { organisation } from './organisation';
import { retention } from './retention';
import { rooms } from './rooms';
import { security } from './security';

export const SUBJECTS: Subject[] = [
	devices,
	messages,
	rooms,
	media,
	notifications,
	members,
	departments,
	imports,
	organisation,
	retention,
	audit,
	security,
	dashboard,
	integrations,
	jobProgress,
	{ sweep: sweepRateCounters }
];
