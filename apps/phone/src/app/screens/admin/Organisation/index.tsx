import { organisationForm, useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../componentUI';
import { FormPage } from '../prompts/FormPage';
import type { AdminScreenProps } from '../routes';

export function OrganisationScreen({ navigation }: AdminScreenProps<'organisation'>) {
	const { t } = useTranslation('admin');
	const desk = useDesk();

	function leave() {
		toast.success(t('saved'));
		navigation.popToTop();
	}

	return <FormPage form={{ ...organisationForm(desk), title: t('sections.organisation.title') }} onDone={leave} />;
}
