import { ACTIONS } from '@bim/domain';
import { selectDepartmentName, selectMe, selectOrganisation, useAppSelector, useCall } from '@bim/state';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AvatarPicker } from '../../../components/media/AvatarPicker';
import { Button, FormField, FormScreen, MenuGroup, MenuRow, showFormFailure, toast, useDiscardGuard } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
	const { t } = useTranslation(['settings', 'common']);
	const call = useCall();
	const me = useAppSelector(selectMe);
	const organisation = useAppSelector(selectOrganisation);
	const department = useAppSelector((state) => selectDepartmentName(state, me?.departmentId));

	const form = useForm({
		resolver: zodResolver(ACTIONS['profile.update'].input),
		values: { displayName: me?.displayName ?? '' },
		resetOptions: { keepDirtyValues: true }
	});
	const { isDirty, isSubmitting } = form.formState;
	const allowLeaving = useDiscardGuard(isDirty);

	const submit = form.handleSubmit(async (profile) => {
		try {
			await call('profile.update', profile);
		} catch (error) {
			return showFormFailure(form, error);
		}
		toast.success(t('common:saved'));
		allowLeaving();
		navigation.goBack();
	});
	const save = () => void submit();

	return (
		<FormScreen title={t('profile.title')} footer={<Button label={t('common:save')} disabled={!isDirty} busy={isSubmitting} onPress={save} />}>
			<AvatarPicker />
			<FormField
				control={form.control}
				name="displayName"
				label={t('profile.displayName')}
				hint={t('profile.displayNameHint')}
				autoCapitalize="words"
				autoComplete="name"
				enterKeyHint="done"
				onSubmitEditing={save}
			/>
			<MenuGroup footer={t('profile.managed')}>
				<MenuRow icon="email-outline" title={t('profile.email')} description={me?.email} />
				{!!department && <MenuRow icon="account-group-outline" title={t('profile.department')} description={department} />}
				<MenuRow icon="domain" title={t('profile.organisation')} description={organisation?.name} />
			</MenuGroup>
		</FormScreen>
	);
}
