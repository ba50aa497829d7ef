import { downloadId } from '@bim/client';
import type { Rendition } from '@bim/domain';
import { useEffect, useState } from 'react';
import { selectIsOffline } from '../account/device.slice';
import type { Failure } from '../core/failure';
import { failureOf } from '../core/failure';
import { useAppDispatch, useAppSelector } from '../messenger/hooks';
import { selectFileUri } from './media.slice';
import { closeMedia, openLargeMedia, openMedia } from './opening';

interface Options {
	rendition?: Rendition;
	/** For a file too large to keep open: its download shows progress, and ends with the component, as does its clear copy. */
	isLarge?: boolean;
}

/** Opens a file for showing. One that could not be fetched is tried again when the connection returns, or by `retry`. */
export function useMedia(mediaId: string | null | undefined, { rendition = 'full', isLarge = false }: Options = {}) {
	const dispatch = useAppDispatch();
	const id = mediaId ? downloadId(mediaId, rendition) : undefined;
	const uri = useAppSelector((state) => selectFileUri(state, id));
	const isStranded = useAppSelector((state) => Boolean(id) && !uri && selectIsOffline(state));
	const [progress, setProgress] = useState(0);
	const [retries, setRetries] = useState(0);
	const [failed, setFailed] = useState<{ attempt: string; failure: Failure }>();
	const attempt = `${id}/${retries}/${isStranded}`;

	useEffect(() => {
		if (!mediaId || uri) return;
		const interest = new AbortController();
		const open = isLarge ? openLargeMedia(mediaId, { signal: interest.signal, onProgress: setProgress }) : openMedia(mediaId, rendition);
		dispatch(open).catch((error: unknown) => {
			if (!interest.signal.aborted) setFailed({ attempt, failure: failureOf(error) });
		});
		return () => interest.abort();
	}, [dispatch, mediaId, rendition, isLarge, uri, attempt]);

	useEffect(() => (mediaId && isLarge ? () => dispatch(closeMedia(mediaId)) : undefined), [dispatch, mediaId, isLarge]);

	return { uri, progress, failure: !uri && failed?.attempt === attempt ? failed.failure : undefined, retry: () => setRetries(retries + 1) };
}

export const useMediaUri = (mediaId: string | null | undefined) => useMedia(mediaId).uri;
