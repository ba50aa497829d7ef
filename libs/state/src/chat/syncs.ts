import type { AppSync } from '../messenger/types';
import { reconnectSync } from './background/reconnect-sync';
import { expirySync } from './history/expiry-sync';
import { historySync } from './history/history-sync';
import { listSync } from './list/list-sync';
import { marksSync } from './marks/marks-sync';
import { membersSync } from './members/load-members';
import { outboxSync } from './outbox/outbox-sync';
import { leaseSync } from './presence/lease';
import { presenceSync } from './presence/presence-sync';
import { signalsSync } from './presence/signals';
import { viewSync } from './view/view-sync';

export const CHAT_SYNCS: AppSync[] = [
	reconnectSync,
	outboxSync,
	membersSync,
	listSync,
	marksSync,
	viewSync,
	historySync,
	expirySync,
	signalsSync,
	leaseSync,
	presenceSync
];
