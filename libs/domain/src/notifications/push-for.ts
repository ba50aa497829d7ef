import { wallClock } from '../calendar';
import type { MessageKind } from '../documents/message';
import type { OrganisationDoc } from '../documents/organisation';
import type { SettingsDoc } from '../documents/personal';
import { isTimeZone } from '../fields';
import type { PushAlert } from './push-gateway';

export interface Announcement {
	organisation: Pick<OrganisationDoc, 'name' | 'timeZone' | 'policies'>;
	/** Null in a direct conversation. */
	roomName: string | null;
	senderId: string;
	senderName: string;
	kind: Exclude<MessageKind, 'system'>;
	/** The text, already cut to the length of a preview. */
	preview: string;
	mentionedIds: string[];
}

export interface Recipient {
	memberId: string;
	settings: SettingsDoc;
	hasMuted: boolean;
	/** Is using the app on some device, and so sees the message there. */
	isConnected: boolean;
}

const KIND_LABELS = { voice: 'Voice message', image: 'Photo', video: 'Video', location: 'Location' };
const HIDDEN_TEXT = 'New message';

function modeAllows({ roomName, mentionedIds }: Announcement, { memberId, settings: { notifyMode } }: Recipient): boolean {
	if (notifyMode === 'mentionsDirect') return roomName === null || mentionedIds.includes(memberId);
	return notifyMode === 'all';
}

function textOf({ organisation, roomName, senderName, kind, preview }: Announcement): string {
	if (organisation.policies.hidePushText) return HIDDEN_TEXT;
	const origin = roomName === null ? senderName : `${senderName} in ${roomName}`;
	return `${origin}: ${kind === 'text' ? preview : KIND_LABELS[kind]}`;
}

/** From the start up to, but not including, the end. An end before the start falls on the next day. */
function isQuietAt(now: number, { quietStart, quietEnd, timeZone }: SettingsDoc, fallbackZone: string): boolean {
	if (!quietStart || !quietEnd) return false;
	// The rules can check only the shape of a zone's name.
	const { time } = wallClock(now, timeZone && isTimeZone(timeZone) ? timeZone : fallbackZone);
	return quietStart <= quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
}

/** Whether a participant gets a push for a message, what it says, and whether it is silent. */
export function pushFor(message: Announcement, recipient: Recipient, now: number): PushAlert | null {
	if (recipient.memberId === message.senderId || recipient.isConnected || recipient.hasMuted || !modeAllows(message, recipient)) return null;
	const { name, timeZone } = message.organisation;
	return { title: name, body: textOf(message), silent: isQuietAt(now, recipient.settings, timeZone) };
}
