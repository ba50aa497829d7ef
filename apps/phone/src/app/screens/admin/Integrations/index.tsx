import { useApiKeys, useWebhook } from '@bim/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormScreen, MenuGroup, MenuRow } from '../../../componentUI';
import { Awaited } from '../parts/Awaited';
import { CommandRows, RowCommand } from '../parts/Commands';
import { CopyBox, Panel } from '../parts/Details';
import { StandingTag } from '../parts/StandingTag';

function ShownOnce({ title, onDone, children }: { title: string; onDone: () => void; children: ReactNode }) {
	const { t } = useTranslation(['insights', 'common']);
	return (
		<Panel title={title}>
			<Banner kind="warning" message={t('shownOnce')} />
			{children}
			<Button label={t('common:done')} onPress={onDone} />
		</Panel>
	);
}

function ApiKeys() {
	const { t } = useTranslation('insights');
	const { keys, create, fresh, ...reading } = useApiKeys();
	if (fresh) {
		return (
			<ShownOnce title={t('keys.fresh')} onDone={fresh.hide}>
				<CopyBox label={t('keys.key')} value={fresh.key} />
				<CopyBox label={t('keys.curl')} value={fresh.curl} />
				<Button kind="secondary" icon={fresh.chooseRoom.icon} label={fresh.chooseRoom.label} onPress={() => void fresh.chooseRoom.run()} />
			</ShownOnce>
		);
	}
	return (
		<Awaited value={keys} reading={reading}>
			{(rows) => (
				<MenuGroup title={t('keys.title')} footer={t('keys.summary')}>
					<CommandRows commands={[create]} />
					{rows.map(({ id, label, standing, story, revoke }) => (
						<MenuRow
							key={id}
							icon="key-outline"
							title={label}
							description={story}
							trailing={revoke ? <RowCommand command={revoke} subject={label} /> : <StandingTag {...standing} />}
						/>
					))}
				</MenuGroup>
			)}
		</Awaited>
	);
}

function Webhook() {
	const { t } = useTranslation('insights');
	const { webhook, commands, fresh, ...reading } = useWebhook();
	if (fresh) {
		return (
			<ShownOnce title={t('webhook.fresh')} onDone={fresh.hide}>
				<CopyBox label={t('webhook.secret')} value={fresh.secret} />
			</ShownOnce>
		);
	}
	return (
		<Awaited value={webhook} reading={reading}>
			{({ url, deliveries }) => (
				<>
					<MenuGroup title={t('webhook.title')} footer={t('webhook.summary')}>
						{!!url && <MenuRow icon="webhook" title={t('webhook.url')} description={url} />}
						<CommandRows commands={commands} />
					</MenuGroup>
					{!!url && (
						<MenuGroup title={t('webhook.deliveries')}>
							{deliveries.map(({ id, event, standing, story }) => (
								<MenuRow key={id} title={event} description={story} trailing={<StandingTag {...standing} />} />
							))}
							{deliveries.length === 0 && <MenuRow title={t('webhook.noDeliveries')} disabled />}
						</MenuGroup>
					)}
				</>
			)}
		</Awaited>
	);
}

export function IntegrationsScreen() {
	const { t } = useTranslation('admin');
	return (
		<FormScreen title={t('sections.integrations.title')}>
			<ApiKeys />
			<Webhook />
		</FormScreen>
	);
}
