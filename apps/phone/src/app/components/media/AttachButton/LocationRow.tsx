import { selectIsForeground, sendMessage, useAppDispatch, useAppSelector } from '@bim/state';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, useOverlay } from '../../../componentUI';
import { findPosition, isLocationRefused } from '../../../platform/media-location';

export function LocationRow({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('media');
	const dispatch = useAppDispatch();
	const { closeSheet } = useOverlay();
	const isForeground = useAppSelector(selectIsForeground);
	const [isRefused, setIsRefused] = useState(false);
	const [search, setSearch] = useState<'finding' | 'notFound'>();
	// Closing the menu calls the sharing off, so a position that takes long is never sent unawares.
	const isWanted = useRef(false);

	useEffect(() => () => void (isWanted.current = false), []);

	// The member may be back from Settings.
	useEffect(() => {
		if (isForeground) void isLocationRefused().then(setIsRefused);
	}, [isForeground]);

	async function share() {
		isWanted.current = true;
		setSearch('finding');
		const position = await findPosition();
		if (!position) {
			setSearch(undefined);
			setIsRefused(true);
		} else if (isWanted.current) {
			await dispatch(sendMessage({ conversationId, kind: 'location', ...position }));
			closeSheet();
		}
	}

	const note = isRefused ? 'refused' : search;
	return (
		<MenuRow
			icon={isRefused ? 'map-marker-off-outline' : 'map-marker-outline'}
			title={t('attach.location')}
			description={note && t(`location.${note}`)}
			disabled={isRefused || search === 'finding'}
			onPress={() => void share().catch(() => setSearch('notFound'))}
		/>
	);
}
