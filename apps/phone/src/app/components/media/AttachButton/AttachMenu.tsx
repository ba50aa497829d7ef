import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, toast, useOverlay } from '../../../componentUI';
import type { Capture } from '../../../platform/media-picker';
import { pickPhoto, pickVideo } from '../../../platform/media-picker';
import { useLibraryAccess } from '../useLibraryAccess';
import { useSendCapture } from '../useSendCapture';
import { LocationRow } from './LocationRow';

export function AttachMenu({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('media');
	const { closeSheet } = useOverlay();
	const mayUseLibrary = useLibraryAccess();
	const send = useSendCapture(conversationId);

	async function attach(pick: () => Promise<Capture | undefined>) {
		closeSheet();
		const picked = (await mayUseLibrary()) && (await pick());
		if (picked) await send(picked);
	}

	return (
		<MenuGroup>
			<MenuRow icon="image-outline" title={t('attach.photo')} onPress={() => void attach(pickPhoto).catch(toast.failure)} />
			<MenuRow
				icon="video-outline"
				title={t('attach.video')}
				description={t('attach.videoLimit')}
				onPress={() => void attach(pickVideo).catch(toast.failure)}
			/>
			<LocationRow conversationId={conversationId} />
		</MenuGroup>
	);
}
