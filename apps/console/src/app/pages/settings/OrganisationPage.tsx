import { organisationForm, useDesk } from '@bim/state';
import { Page } from '../../components/Page';
import { SettingsCard } from './SettingsCard';

export function OrganisationPage() {
	const desk = useDesk();
	return (
		<Page section="organisation">
			<SettingsCard form={organisationForm(desk)} />
		</Page>
	);
}
