import type { Member } from '@bim/state';
import { selectDepartmentName, useAppSelector, useDirectory } from '@bim/state';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EmptyState, ErrorState, SearchBox, SkeletonRows, Text } from '../../componentUI';
import { ListCell } from '../ListCell';
import { ChosenMembers } from './ChosenMembers';
import { DirectoryRow } from './DirectoryRow';
import { useStyles } from './styles';

const SEARCH_DELAY_MS = 200;
// Otherwise the list follows its first visible row, and a cleared search leaves it scrolled to that person.
const STAY_AT_TOP = { disabled: true };

type Entry = Member | { id: string; headingOf: string | null };

interface Props {
	onPick: (member: Member) => void;
	/** Turns the list into a multiple choice, where `onPick` is expected to toggle. */
	selectedIds?: string[];
	/** Shown as chosen, and not for picking. */
	excludedIds?: string[];
	/** Scrolls above the rows. */
	header?: ReactElement;
	autoFocus?: boolean;
}

function DepartmentHeading({ departmentId }: { departmentId: string | null }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const name = useAppSelector((state) => selectDepartmentName(state, departmentId));
	return (
		<Text role="heading" aria-level={2} variant="caption" weight="700" tone="muted" style={styles.heading}>
			{name ?? t('directory.noDepartment')}
		</Text>
	);
}

/** The organisation's members by department, searchable and read a page at a time. */
export function MemberDirectory({ onPick, selectedIds, excludedIds, header, autoFocus }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const [query, setQuery] = useState('');
	const [search] = useDebounce(query.trim(), SEARCH_DELAY_MS);
	const { sections, isLoading, failure, hasMore, loadMore, retry } = useDirectory(search);
	const entries = useMemo(
		() => sections.flatMap(({ departmentId, data }): Entry[] => [{ id: `department:${departmentId}`, headingOf: departmentId }, ...data]),
		[sections]
	);

	function renderEntry({ item }: { item: Entry }) {
		if ('headingOf' in item) return <DepartmentHeading departmentId={item.headingOf} />;
		const isExcluded = excludedIds?.includes(item.id) ?? false;
		return <DirectoryRow member={item} isChosen={isExcluded || selectedIds?.includes(item.id)} disabled={isExcluded} onPick={onPick} />;
	}

	function renderEnd() {
		if (failure) return <ErrorState message={t('directory.failed')} onRetry={retry} />;
		if (isLoading || hasMore) return <SkeletonRows count={entries.length > 0 ? 2 : 8} />;
		if (entries.length > 0) return null;
		if (search) return <EmptyState icon="account-search" title={t('directory.noMatchTitle')} description={t('directory.noMatchDescription')} />;
		return <EmptyState icon="account-multiple" title={t('directory.emptyTitle')} description={t('directory.emptyDescription')} />;
	}

	return (
		<View style={styles.directory}>
			<View style={styles.search}>
				<SearchBox value={query} onChangeText={setQuery} placeholder={t('directory.search')} autoFocus={autoFocus} />
			</View>
			{selectedIds && selectedIds.length > 0 && <ChosenMembers memberIds={selectedIds} onRemove={onPick} />}
			<FlashList
				data={entries}
				renderItem={renderEntry}
				CellRendererComponent={ListCell}
				keyExtractor={(entry) => entry.id}
				getItemType={(entry) => ('headingOf' in entry ? 'heading' : 'member')}
				ListHeaderComponent={header}
				ListFooterComponent={renderEnd()}
				onEndReached={hasMore && !failure ? loadMore : undefined}
				maintainVisibleContentPosition={STAY_AT_TOP}
				keyboardShouldPersistTaps="handled"
			/>
		</View>
	);
}
