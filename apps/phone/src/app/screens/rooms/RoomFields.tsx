import { ACTIONS } from '@bim/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../componentUI';

const resolver = zodResolver(ACTIONS['room.create'].input.pick({ name: true, description: true }));

export const useRoomForm = (defaultValues = { name: '', description: '' }) => useForm({ resolver, defaultValues });

export function RoomFields({ form: { control }, isRoomy = false }: { form: ReturnType<typeof useRoomForm>; isRoomy?: boolean }) {
	const { t } = useTranslation('rooms');
	return (
		<>
			<FormField control={control} name="name" label={t('name')} returnKeyType="done" />
			<FormField control={control} name="description" label={t('description')} multiline={isRoomy} />
		</>
	);
}
