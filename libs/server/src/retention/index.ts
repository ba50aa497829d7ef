import type { Subject } from '../core/subject';
import { holdReleaseJob, placeHold, releaseHold } from './holds';
import { previewRetention, setRetention, startDailyPurge } from './period';
import { retentionJob } from './purge';

export const retention: Subject = {
	handlers: { 'retention.preview': previewRetention, 'retention.set': setRetention, 'hold.place': placeHold, 'hold.release': releaseHold },
	jobs: [retentionJob, holdReleaseJob],
	sweep: startDailyPurge
};
