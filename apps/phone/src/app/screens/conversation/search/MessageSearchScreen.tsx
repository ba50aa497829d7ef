import type { Message } from '@bim/state';
import { useMessageSearch } from '@bim/state';
import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ListCell } from '../../../components/ListCell';
import { EmptyState, Screen, SearchBox, SkeletonRows } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { excerptOf } from './excerpt';
import { MessageLink } from './MessageLink';
import { SearchProgress } from './SearchProgress';
import { useStyles } from './styles';

const SEARCH_DELAY_MS = 250;
const STAY_AT_TOP = { disabled: true };

interface HitProps {
	message: Message;
	words: string;
	namesConversation: boolean;
}

const HitRow = memo(function HitRow({ message, words, namesConversation }: HitProps) {
	const styles = useStyles();
	return (
		<MessageLink message={message} namesConversation={namesConversation}>
			{excerptOf(message.body?.text ?? '', words).map(({ text, isMatch }, index) =>
				isMatch ? (
					<Text key={index} testID="match" style={styles.match}>
						{text}
					</Text>
				) : (
					text
				)
			)}
		</MessageLink>
	);
});

export function MessageSearchScreen({ route: { params } }: ScreenProps<'MessageSearch'>) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const [query, setQuery] = useState(params.query ?? '');
	const [words] = useDebounce(query.trim(), SEARCH_DELAY_MS);
	const search = useMessageSearch(words, params.conversationId);
	const isEverywhere = !params.conversationId;

	function renderHits() {
		if (search.status === 'idle')
			return <EmptyState icon="text-search" title={t('search.idleTitle')} description={t('search.idleDescription')} />;
		if (search.hits.length === 0 && search.status === 'searching') return <SkeletonRows count={3} />;
		if (search.hits.length === 0)
			return <EmptyState icon="magnify-close" title={t('search.noHitsTitle')} description={t('search.noHitsDescription')} />;
		return (
			<FlashList
				key={words}
				data={search.hits}
				CellRendererComponent={ListCell}
				keyExtractor={({ message }) => `${message.conversationId}/${message.id}`}
				renderItem={({ item }) => <HitRow message={item.message} words={words} namesConversation={isEverywhere} />}
				maintainVisibleContentPosition={STAY_AT_TOP}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.hits}
			/>
		);
	}

	return (
		<Screen aboveKeyboard title={t('search.title')}>
			<SearchBox
				autoFocus
				value={query}
				onChangeText={setQuery}
				placeholder={t(isEverywhere ? 'search.everywhere' : 'conversation.search')}
				style={styles.box}
			/>
			<SearchProgress {...search} />
			{renderHits()}
		</Screen>
	);
}
