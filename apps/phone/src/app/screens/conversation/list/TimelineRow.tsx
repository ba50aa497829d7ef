import { unreachable } from '@bim/domain';
import { MessageRow } from '../row/MessageRow';
import { NoticeRow } from '../row/NoticeRow';
import { ConversationStart } from './ConversationStart';
import { DayDivider, UnreadDivider } from './Dividers';
import type { TimelineEntry } from './timeline';

export function TimelineRow({ entry, isSpotlit = false }: { entry: TimelineEntry; isSpotlit?: boolean }) {
	switch (entry.kind) {
		case 'lead':
		case 'follow':
			return <MessageRow messageId={entry.key} leadsGroup={entry.kind === 'lead'} isSpotlit={isSpotlit} />;
		case 'notice':
			return <NoticeRow messageId={entry.key} />;
		case 'day':
			return <DayDivider at={entry.at} />;
		case 'unread':
			return <UnreadDivider />;
		case 'start':
			return <ConversationStart />;
		default:
			return unreachable(entry);
	}
}
