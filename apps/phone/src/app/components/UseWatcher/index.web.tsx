import { noteUse, useAppDispatch } from '@bim/state';
import type { ReactNode } from 'react';
import { useEffect } from 'react';

const SIGNS_OF_USE = ['pointerdown', 'keydown', 'wheel'];

export function UseWatcher({ children }: { children: ReactNode }) {
	const dispatch = useAppDispatch();

	useEffect(() => {
		const watching = new AbortController();
		const options = { capture: true, passive: true, signal: watching.signal };
		for (const event of SIGNS_OF_USE) document.addEventListener(event, () => dispatch(noteUse()), options);
		return () => watching.abort();
	}, [dispatch]);

	return children;
}
