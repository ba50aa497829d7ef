import {
	keyFacts,
	policiesForm,
	retentionCommands,
	retentionSummary,
	rotateKeyCommand,
	useAdminForm,
	useAnswer,
	useDesk,
	useJobProgress
} from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormScreen, MenuGroup, MenuRow, Text, toast, useDiscardGuard } from '../../../componentUI';
import { Awaited } from '../parts/Awaited';
import { CommandRows } from '../parts/Commands';
import { FactRows } from '../parts/Details';
import { FormFields } from '../prompts/FormFields';
import { JobRows } from './JobRows';

function Policies() {
	const { t } = useTranslation('admin');
	const form = policiesForm(useDesk());
	const state = useAdminForm(form, () => toast.success(t('saved')));
	useDiscardGuard(state.isDirty);
	return (
		<>
			<Text role="heading" variant="label" weight="700">
				{form.title}
			</Text>
			<FormFields state={state} />
			{!!state.failure && <Banner kind="error" message={state.failure} />}
			<Button label={form.submitLabel} busy={state.isSubmitting} onPress={state.submit} />
		</>
	);
}

function EncryptionKey() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const status = useAnswer('encryption.status', {});
	const rotation = useJobProgress('reseal');
	return (
		<Awaited value={status.answer} reading={status}>
			{(keys) => (
				<MenuGroup title={t('encryption.title')} footer={t('encryption.summary')}>
					<FactRows facts={keyFacts(desk, keys)} />
					{rotation && <JobRows progress={rotation} />}
					{!rotation?.isRunning && <CommandRows commands={[rotateKeyCommand(desk)]} />}
				</MenuGroup>
			)}
		</Awaited>
	);
}

export function SecurityScreen() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const purge = useJobProgress('retention');
	return (
		<FormScreen title={t('sections.security.title')}>
			<Policies />
			<EncryptionKey />
			<MenuGroup title={t('retention.title')}>
				<MenuRow title={retentionSummary(desk)} disabled />
				{purge && <JobRows progress={purge} />}
				<CommandRows commands={retentionCommands(desk)} />
			</MenuGroup>
		</FormScreen>
	);
}
