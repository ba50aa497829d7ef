import type { SignInFlow } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Banner, MenuGroup, MenuRow } from '../../../componentUI';
import { Heading } from '../parts/Heading';
import { TextButton } from '../parts/TextButton';

export function OrganisationStep({ flow: { organisations, problem, isBusy, chooseOrganisation, changeEmail } }: { flow: SignInFlow }) {
	const { t } = useTranslation('signIn');
	return (
		<>
			<Heading title={t('chooseOrganisation')}>{t('severalOrganisations')}</Heading>
			<MenuGroup>
				{organisations.map(({ id, name }) => (
					<MenuRow key={id} chevron icon="domain" title={name} disabled={isBusy} onPress={() => chooseOrganisation(id)} />
				))}
			</MenuGroup>
			{!!problem && <Banner kind="error" message={problem} />}
			<TextButton label={t('otherEmail')} disabled={isBusy} onPress={changeEmail} />
		</>
	);
}
