import type { Member, Presence } from '@bim/state';
import { i18n } from '@bim/text';
import { lastSeenLabel } from '../text/time-labels';

/** One line on whether a colleague can be reached now. */
export function standingOf(member: Member, presence: Presence | undefined, today: number): string | undefined {
	if (member.role === 'bot') return i18n.t('chat:people.bot');
	if (member.status === 'removed') return i18n.t('chat:people.former');
	if (member.status !== 'active') return i18n.t(`chat:people.${member.status}`);
	if (presence?.isOnline) return i18n.t('chat:presence.online');
	return presence?.lastSeenAt ? lastSeenLabel(presence.lastSeenAt, today) : undefined;
}
