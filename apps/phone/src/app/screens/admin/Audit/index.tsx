import type { AuditFilter } from '@bim/state';
import { auditSentence, useAuditFacets, useDesk, useGrowingList, useVerification } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Banner, Button, Chip, EmptyState, Screen } from '../../../componentUI';
import { useCommandSheet } from '../parts/Commands';
import { CopyBox } from '../parts/Details';
import { ChipBar, ListRow, ServerList } from '../parts/Lists';
import type { AdminScreenProps } from '../routes';
import { DateChip } from './DateChip';
import { styles } from './styles';
import { useEntrySheet } from './useEntrySheet';

const BANNERS = { good: 'success', waiting: 'info', bad: 'error', neutral: 'info' } as const;

function AuditChips({ filter, onChange }: { filter: AuditFilter; onChange: (change: AuditFilter) => void }) {
	const { t } = useTranslation(['audit', 'admin']);
	return (
		<ChipBar>
			{useAuditFacets(filter, onChange).map(({ name, title, isSet, command }) => (
				<Chip
					key={name}
					label={isSet ? t('admin:named', { label: title, name: command.label }) : title}
					selected={isSet}
					icon="chevron-down"
					onPress={() => void command.run()}
				/>
			))}
			<DateChip label={t('filter.from')} date={filter.from} onChange={(from) => onChange({ from })} />
			<DateChip label={t('filter.to')} date={filter.to} onChange={(to) => onChange({ to })} />
		</ChipBar>
	);
}

export function AuditScreen({ route }: AdminScreenProps<'audit'>) {
	const { t } = useTranslation(['audit', 'admin', 'common']);
	const { timeOf } = useDesk();
	const offer = useCommandSheet();
	const showEntry = useEntrySheet();
	const [filter, setFilter] = useState<AuditFilter>(route.params ?? {});
	const list = useGrowingList('audit.list', filter);
	const { verdict, commands, clear } = useVerification();
	const title = t('admin:sections.audit.title');

	const header = verdict && (
		<View style={styles.verdict}>
			<Banner kind={BANNERS[verdict.tone]} message={verdict.label} action={{ label: t('common:close'), onPress: clear }} />
			{!!verdict.checkpoint && <CopyBox label={t('verify.checkpoint')} hint={t('verify.checkpointHint')} value={verdict.checkpoint} />}
		</View>
	);

	return (
		<Screen title={title} actions={<Button kind="plain" label={t('verify.label')} onPress={() => offer(title, commands)} />}>
			<AuditChips filter={filter} onChange={(change) => setFilter((before) => ({ ...before, ...change }))} />
			{/* The key takes the list back to its top, where a verdict shows. */}
			<ServerList
				key={String(!verdict)}
				list={list}
				header={header}
				empty={<EmptyState icon="history" title={t('empty')} description={t('emptyHint')} />}
			>
				{(entry) => (
					<ListRow
						leading={<Avatar name={entry.actorName} size={32} />}
						title={auditSentence(entry)}
						titleLines={0}
						notes={[`${timeOf(entry.at)} · ${entry.action}`]}
						onPress={() => showEntry(entry)}
					/>
				)}
			</ServerList>
		</Screen>
	);
}
