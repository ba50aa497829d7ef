import type { Subject } from '../core/subject';
import { addMember } from './add';

export const members: Subject = { handlers: { 'member.add': addMember } };
