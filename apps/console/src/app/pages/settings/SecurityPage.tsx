import { keyFacts, policiesForm, retentionCommands, retentionSummary, rotateKeyCommand, useAnswer, useDesk, useJobProgress } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Card, Facts } from '../../components/Card';
import { CommandButton, CommandButtons } from '../../components/Commands';
import { JobReport } from '../../components/JobReport';
import { Page } from '../../components/Page';
import { Awaited } from '../../components/States';
import { SettingsCard } from './SettingsCard';

export function SecurityPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const keys = useAnswer('encryption.status', {});
	const rotation = useJobProgress('reseal');
	const purge = useJobProgress('retention');

	return (
		<Page section="security">
			<SettingsCard form={policiesForm(desk)} summary={t('policies.summary')} />
			<Card
				title={t('encryption.title')}
				summary={t('encryption.summary')}
				actions={!rotation?.isRunning && <CommandButton command={rotateKeyCommand(desk)} />}
			>
				<Awaited value={keys.answer} reading={keys}>
					{(status) => <Facts facts={keyFacts(desk, status)} />}
				</Awaited>
				{rotation && <JobReport progress={rotation} />}
			</Card>
			<Card title={t('retention.title')} summary={retentionSummary(desk)} actions={<CommandButtons commands={retentionCommands(desk)} />}>
				{purge && <JobReport progress={purge} />}
			</Card>
		</Page>
	);
}
