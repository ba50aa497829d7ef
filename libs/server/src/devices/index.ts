import type { Subject } from '../core/subject';
import { checkIn } from './check-in';
import { enrol } from './enrol';

export const devices: Subject = { handlers: { 'device.enrol': enrol, 'device.checkIn': checkIn } };
