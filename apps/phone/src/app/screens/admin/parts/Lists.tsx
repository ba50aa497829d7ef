import { LIMITS } from '@bim/domain';
import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon, SearchBox, Text, Touchable } from '../../../componentUI';
import { usePalette } from '../../../theme';
import type { Reading } from './Awaited';
import { Awaited } from './Awaited';
import { useStyles } from './styles';

interface ListProps<Item> {
	list: Reading & { items?: Item[]; hasMore?: boolean; loadMore?: () => void };
	empty: ReactElement;
	header?: ReactElement;
	children: (item: Item) => ReactElement;
}

/** A list from the server that grows as it is scrolled, and is read again when pulled down. */
export function ServerList<Item extends { id: string }>({ list, empty, header, children }: ListProps<Item>) {
	const styles = useStyles();
	const palette = usePalette();
	const [isRefreshing, setRefreshing] = useState(false);

	async function refresh() {
		setRefreshing(true);
		await list.refetch();
		setRefreshing(false);
	}

	return (
		<Awaited value={list.items} reading={list} skeletonRows={10}>
			{(items) => (
				<FlashList
					data={items}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => children(item)}
					ListHeaderComponent={header}
					ListEmptyComponent={empty}
					ListFooterComponent={list.hasMore && !list.failure ? <ActivityIndicator color={palette.muted} style={styles.listEnd} /> : null}
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					onEndReached={list.loadMore}
					refreshing={isRefreshing}
					onRefresh={() => void refresh()}
				/>
			)}
		</Awaited>
	);
}

interface RowProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
	leading?: ReactNode;
	title: string;
	/** Zero shows all of the title. */
	titleLines?: number;
	notes: (string | null | undefined)[];
	trailing?: ReactNode;
}

export function ListRow({ leading, title, titleLines = 1, notes, trailing, ...touchable }: RowProps) {
	const styles = useStyles();
	return (
		<Touchable feedback="fill" {...touchable} style={styles.row}>
			{leading}
			<View style={styles.words}>
				<Text tone="strong" weight="500" numberOfLines={titleLines || undefined}>
					{title}
				</Text>
				{notes.filter(Boolean).map((note, place) => (
					<Text key={place} variant="caption" numberOfLines={1}>
						{note}
					</Text>
				))}
			</View>
			{trailing}
		</Touchable>
	);
}

export function ListSearch({ placeholder, text, setText }: { placeholder: string; text: string; setText: (text: string) => void }) {
	return (
		<SearchBox
			placeholder={placeholder}
			value={text}
			onChangeText={(typed) => setText(typed.slice(0, LIMITS.searchLength))}
			style={useStyles().search}
		/>
	);
}

export function ChipBar({ children }: { children: ReactNode }) {
	const styles = useStyles();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.chipBar}
			contentContainerStyle={styles.chips}
		>
			{children}
		</ScrollView>
	);
}

/** What turns a `ListRow` into a checkbox. */
export const tickable = (isTicked: boolean) =>
	({
		role: 'checkbox',
		'aria-checked': isTicked,
		leading: <Icon name={isTicked ? 'check-circle' : 'circle-outline'} size={24} tone={isTicked ? 'accentText' : 'muted'} />
	}) as const;
