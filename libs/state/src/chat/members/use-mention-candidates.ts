import type { Member } from '@bim/client';
import { foldText, LIMITS } from '@bim/domain';
import { sortBy } from 'es-toolkit';
import { useDebounce } from 'use-debounce';
import { selectMyId } from '../../core/reducers';
import { useAppSelector } from '../../messenger/hooks';
import { NO_IDS } from '../background/selectors';
import { selectConversation } from '../list/chats.slice';
import { useDirectory } from './use-directory';
import { useMembers } from './use-members';

const MOST_CANDIDATES = 8;
const TYPING_PAUSE_MS = 150;

/** The other members of a conversation whose names hold what follows an `@`. A null query loads nothing. */
export function useMentionCandidates(conversationId: string, query: string | null): Member[] {
	const myId = useAppSelector(selectMyId);
	const memberIds = useAppSelector((state) => (query !== null && selectConversation(state, conversationId)?.memberIds) || NO_IDS);
	const firstMembers = useMembers(memberIds.slice(0, LIMITS.smallRoomMembers));

	// The rest of a large room is too many to load, so the server searches for them.
	const otherIds = new Set(memberIds.slice(LIMITS.smallRoomMembers));
	const [serverQuery] = useDebounce(otherIds.size > 0 && query ? query : null, TYPING_PAUSE_MS);
	const others = useDirectory(serverQuery).members.filter(({ id }) => otherIds.has(id));

	const placeInName = ({ sortName }: Member) => sortName.indexOf(foldText(query ?? ''));
	const matching = [...firstMembers, ...others].filter((member) => member.id !== myId && member.status !== 'removed' && placeInName(member) >= 0);
	return sortBy(matching, [placeInName, 'sortName']).slice(0, MOST_CANDIDATES);
}
