import type { MediaKind, MessageBody } from '@bim/domain';
import { SECOND_MS } from '@bim/domain';
import { i18n } from '@bim/text';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerOptions } from 'expo-image-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode, VideoExportPreset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { capturedFile, releaseCapture } from './media-file';
import type { CapturedFile } from './media-file.types';

export interface Capture extends Pick<MessageBody, 'durationSec' | 'width' | 'height'> {
	kind: MediaKind;
	file: CapturedFile;
}

const LONGEST_SIDE = 2560;
const JPEG_QUALITY = 0.85;
/** The picker documents milliseconds, yet gives seconds in a browser. */
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : SECOND_MS;

/** The picker gives 0, or infinity, for what it could not measure. */
const measured = (value: number) => (value > 0 && Number.isFinite(value) ? Math.max(1, Math.round(value)) : undefined);

async function pick(options: ImagePickerOptions) {
	// Without this, iOS hands over HEIC and HEVC originals.
	const preferredAssetRepresentationMode = UIImagePickerPreferredAssetRepresentationMode.Compatible;
	const { assets } = await launchImageLibraryAsync({ ...options, preferredAssetRepresentationMode });
	return assets?.[0];
}

/** Drawing a picture afresh turns it upright and leaves its metadata behind, so its location never leaves the device. */
async function redraw(uri: string) {
	const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
	try {
		const image = await context.renderAsync();
		return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
	} catch (cause) {
		throw new Error(i18n.t('media:photo.unreadable'), { cause });
	} finally {
		context.release();
	}
}

/** Undefined when nothing was picked. */
export async function pickPhoto({ square = false } = {}): Promise<Capture | undefined> {
	const asset = await pick({ mediaTypes: 'images', allowsEditing: square, aspect: [1, 1] });
	if (!asset) return undefined;
	const { uri, width, height } = await redraw(asset.uri).finally(() => releaseCapture(asset.uri));
	return { kind: 'image', file: await capturedFile(uri, 'image/jpeg'), width, height };
}

export async function pickVideo(): Promise<Capture | undefined> {
	const asset = await pick({ mediaTypes: 'videos', videoExportPreset: VideoExportPreset.H264_1280x720 });
	if (!asset) return undefined;
	return {
		kind: 'video',
		file: await capturedFile(asset.uri, asset.mimeType ?? 'video/mp4'),
		width: measured(asset.width),
		height: measured(asset.height),
		durationSec: measured((asset.duration ?? 0) / DURATION_UNITS_PER_SECOND)
	};
}
