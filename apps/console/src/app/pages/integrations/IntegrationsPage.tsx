import { useApiKeys, useWebhook } from '@bim/state';
import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Row, Rows } from '../../components/Card';
import { CommandButton, CommandButtons } from '../../components/Commands';
import { CopyField } from '../../components/CopyField';
import { Notice } from '../../components/Marks';
import { Dialog, DialogButtons } from '../../components/Modal';
import { Page } from '../../components/Page';
import { Awaited } from '../../components/States';

// Only "Done" closes it: a stray click must not lose a secret.
function ShownOnce({ title, onDone, children }: { title: string; onDone: () => void; children: ReactNode }) {
	const { t } = useTranslation(['insights', 'common']);
	return (
		<Dialog label={title} onClose={noop}>
			<Notice tone="waiting">{t('shownOnce')}</Notice>
			{children}
			<DialogButtons>
				<Button look="primary" onClick={onDone}>
					{t('common:done')}
				</Button>
			</DialogButtons>
		</Dialog>
	);
}

function ApiKeys() {
	const { t } = useTranslation('insights');
	const { keys, create, fresh, ...reading } = useApiKeys();
	return (
		<Card title={t('keys.title')} summary={t('keys.summary')} actions={<CommandButton command={create} isPrimary />}>
			<Awaited value={keys} reading={reading}>
				{(rows) => (
					<Rows empty={t('keys.empty')}>
						{rows.map(({ id, label, standing, story, revoke }) => (
							<Row key={id} title={label} standing={standing} detail={story}>
								{revoke && <CommandButton command={revoke} subject={label} />}
							</Row>
						))}
					</Rows>
				)}
			</Awaited>
			{fresh && (
				<ShownOnce title={t('keys.fresh')} onDone={fresh.hide}>
					<CopyField label={t('keys.key')} value={fresh.key} />
					<CopyField label={t('keys.curl')} value={fresh.curl} />
					<CommandButton command={fresh.chooseRoom} />
				</ShownOnce>
			)}
		</Card>
	);
}

function Webhook() {
	const { t } = useTranslation('insights');
	const { webhook, commands, fresh, ...reading } = useWebhook();
	return (
		<Card title={t('webhook.title')} summary={t('webhook.summary')} actions={webhook && <CommandButtons commands={commands} />}>
			<Awaited value={webhook} reading={reading}>
				{({ url }) =>
					url ? <code className="rounded-md bg-tint p-3 break-all">{url}</code> : <p className="text-secondary">{t('webhook.none')}</p>
				}
			</Awaited>
			{webhook?.url && (
				<>
					<h3 className="text-base font-semibold">{t('webhook.deliveries')}</h3>
					<Rows empty={t('webhook.noDeliveries')}>
						{webhook.deliveries.map(({ id, event, standing, story }) => (
							<Row key={id} title={event} standing={standing} detail={story} />
						))}
					</Rows>
				</>
			)}
			{fresh && (
				<ShownOnce title={t('webhook.fresh')} onDone={fresh.hide}>
					<CopyField label={t('webhook.secret')} value={fresh.secret} />
				</ShownOnce>
			)}
		</Card>
	);
}

export const IntegrationsPage = () => (
	<Page section="integrations">
		<ApiKeys />
		<Webhook />
	</Page>
);
