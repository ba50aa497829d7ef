import { useTranslation } from 'react-i18next';
import { IconButton, useOverlay } from '../../../componentUI';
import { AttachMenu } from './AttachMenu';

export function AttachButton({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('media');
	const { openSheet } = useOverlay();
	return (
		<IconButton icon="plus" kind="filled" label={t('attach.label')} onPress={() => openSheet(<AttachMenu conversationId={conversationId} />)} />
	);
}
