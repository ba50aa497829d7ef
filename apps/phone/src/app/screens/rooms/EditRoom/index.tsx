import { selectConversation, useAppSelector, useCall } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, showFormFailure, useDiscardGuard } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { RoomFields, useRoomForm } from '../RoomFields';

export function EditRoomScreen({ navigation, route }: ScreenProps<'EditRoom'>) {
	const { conversationId } = route.params;
	const { t } = useTranslation(['rooms', 'common']);
	const call = useCall();
	const room = useAppSelector((state) => selectConversation(state, conversationId));
	const form = useRoomForm({ name: room?.name ?? '', description: room?.description ?? '' });
	const allowLeaving = useDiscardGuard(form.formState.isDirty);

	const save = form.handleSubmit(async (details) => {
		try {
			await call('room.update', { conversationId, ...details });
			allowLeaving();
			navigation.goBack();
		} catch (error) {
			showFormFailure(form, error);
		}
	});

	return (
		<FormScreen
			title={t('edit.title')}
			footer={<Button label={t('common:save')} busy={form.formState.isSubmitting} onPress={() => void save()} />}
		>
			<RoomFields form={form} isRoomy />
		</FormScreen>
	);
}
