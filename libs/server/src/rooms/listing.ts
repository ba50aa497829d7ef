import { foldText, searchKeysOf } from '@bim/domain';
import type { Org, Writer } from '../core/org';

/**
 * `roomListings/{roomId}`: what finds and sorts a room. It is kept off the conversation, which goes whole to every participant at
 * each message.
 */
interface RoomListingDoc {
	sortName: string;
	searchKeys: string[];
	/** A query may test only one array, so "my rooms with this name" is asked as two equalities, on these maps. */
	keys: Record<string, true>;
	members: Record<string, true>;
}

const asFlags = (names: string[]) => Object.fromEntries(names.map((name) => [name, true as const]));

export const listingsOf = (org: Org) => org.collection<RoomListingDoc>('roomListings');

export function stageListing(writer: Writer, org: Org, { id, name, memberIds }: { id: string; name: string; memberIds: string[] }): void {
	const searchKeys = searchKeysOf(name);
	writer.set(listingsOf(org).doc(id), { sortName: foldText(name), searchKeys, keys: asFlags(searchKeys), members: asFlags(memberIds) });
}
