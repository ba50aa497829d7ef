import type { ConsoleStore } from '@bim/state';
import { accountSync, AdminDeskProvider, selectIsOffline, selectMe, startSync } from '@bim/state';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';
import { Slide, toast, ToastContainer } from 'react-toastify/unstyled';
import { Prompts } from '../prompts/Prompts';
import { NotAdmin } from './DeadEnds';
import { Frame } from './Frame';
import { Splash } from './Splash';

function OfflineBar() {
	const { t } = useTranslation('admin');
	if (!useSelector(selectIsOffline)) return null;
	return (
		<p role="status" className="fixed inset-x-0 bottom-0 z-20 bg-ink px-4 py-2 text-center font-medium text-page">
			{t('console.offline')}
		</p>
	);
}

// The member's own record is listened to, so a demotion takes every page and open dialog away at once.
function AdminsOnly() {
	const me = useSelector(selectMe);
	if (me && me.role !== 'admin') return <NotAdmin email={me.email} />;
	return (
		<AdminDeskProvider notices={toast} fallback={<Splash />}>
			<Frame />
			<Prompts />
			<ToastContainer position="bottom-left" transition={Slide} autoClose={4000} hideProgressBar />
		</AdminDeskProvider>
	);
}

export function AdminGate({ store }: { store: ConsoleStore }) {
	useEffect(() => startSync(store, accountSync), [store]);
	return (
		<Provider store={store}>
			<AdminsOnly />
			<OfflineBar />
		</Provider>
	);
}
