import { keepMedia, sendMessage, useAppDispatch } from '@bim/state';
import type { Capture } from '../../platform/media-picker';

/** Seals a picked or recorded file on the device and queues its message. Rejects a file of the wrong type or size. */
export function useSendCapture(conversationId: string) {
	const dispatch = useAppDispatch();
	return async ({ file, ...message }: Capture): Promise<void> => {
		const mediaId = await dispatch(keepMedia(message.kind, file, file.mime)).finally(file.release);
		await dispatch(sendMessage({ ...message, conversationId, mediaId }));
	};
}
