import type { Member } from '@bim/client';
import { fetchMembers, IDS_PER_QUERY, watchMembers } from '@bim/client';
import { isIntegrationSender } from '@bim/domain';
import DataLoader from 'dataloader';
import { selectIsOffline } from '../../account/device.slice';
import type { AppSync, AppThunk } from '../../messenger/types';
import { CacheFolder } from '../background/cache-folder';
import { perSignIn } from '../background/per-sign-in';
import { membersReceived, selectMember, selectMembersById } from './members.slice';

const cachedMembers = new CacheFolder<Member>('member/');

/** Gives every id its whole batch, so that the first to hear puts it in the store in one action. */
const batchLoader = (load: (ids: string[]) => Promise<Member[]>) =>
	new DataLoader<string, Member[]>(async (ids) => Array<Member[]>(ids.length).fill(await load([...ids])), { maxBatchSize: IDS_PER_QUERY });

const directoryOf = perSignIn((services) => ({
	wantedIds: new Set<string>(),
	cache: batchLoader((ids) => cachedMembers.readMany(services, ids)),
	server: batchLoader((ids) => fetchMembers(services, ids))
}));

function receiveMembers(members: Member[]): AppThunk {
	return (dispatch, getState) => {
		const hasNews = members.some(({ id, updatedAt }) => updatedAt > (selectMember(getState(), id)?.updatedAt ?? -1));
		if (hasNews) dispatch(membersReceived(members));
	};
}

function loadFrom(source: 'cache' | 'server', ids: string[]): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		for (const batch of new Set(await directoryOf(services)[source].loadMany(ids))) {
			if (Array.isArray(batch)) dispatch(receiveMembers(batch));
		}
	};
}

export function restoreMembers(ids: string[]): AppThunk<Promise<void>> {
	return (dispatch, getState) =>
		dispatch(
			loadFrom(
				'cache',
				ids.filter((id) => !selectMember(getState(), id))
			)
		);
}

/** Brings members into the store and keeps them current. Offline it settles for the cache, and the server is asked on reconnecting. */
export function loadMembers(ids: readonly string[]): AppThunk<Promise<void>> {
	return async (dispatch, _getState, services) => {
		const memberIds = ids.filter((id) => !isIntegrationSender(id));
		for (const id of memberIds) directoryOf(services).wantedIds.add(id);
		await Promise.all([dispatch(restoreMembers(memberIds)), dispatch(loadFrom('server', memberIds))]);
	};
}

/** Takes in members that a search has just fetched, so that showing them costs no second read. */
export function adoptMembers(members: Member[]): AppThunk {
	return (dispatch, _getState, services) => {
		const { wantedIds, server } = directoryOf(services);
		for (const { id } of members) {
			wantedIds.add(id);
			server.prime(id, []);
		}
		dispatch(receiveMembers(members));
	};
}

export const membersSync: AppSync = (context) => {
	const { services, dispatch, onChange, onStop } = context;
	const { wantedIds, server } = directoryOf(services);
	const fetchWanted = () => void dispatch(loadFrom('server', [...wantedIds]));

	onStop(
		watchMembers(services, {
			onChanges: (members) => dispatch(receiveMembers(members.filter(({ id }) => wantedIds.has(id)))),
			onOverflow() {
				server.clearAll();
				fetchWanted();
			}
		})
	);
	onChange(selectIsOffline, (isOffline) => (isOffline ? undefined : fetchWanted()));
	cachedMembers.mirror(context, selectMembersById);
};
