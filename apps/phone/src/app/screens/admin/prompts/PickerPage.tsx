import type { AdminPrompt } from '@bim/state';
import { useAdminPicker } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Icon, Screen, Text } from '../../../componentUI';
import { ListRow, ListSearch, ServerList, tickable } from '../parts/Lists';
import { useStyles } from './styles';

const MOST_WITHOUT_SEARCH = 8;

export function PickerPage({ prompt }: { prompt: AdminPrompt<'picker'> }) {
	const { t } = useTranslation(['admin', 'common']);
	const styles = useStyles();
	const { matches, failure, refetch, ...picker } = useAdminPicker(prompt);
	const { title, submitLabel, among, options = [] } = prompt.picker;
	const items = matches?.map((option) => ({ ...option, id: `option:${option.value}` }));
	const markOf = (isPicked: boolean) => (submitLabel ? tickable(isPicked) : { trailing: isPicked && <Icon name="check" tone="accentText" /> });

	return (
		<Screen aboveKeyboard title={title}>
			{(!!among || options.length > MOST_WITHOUT_SEARCH) && <ListSearch placeholder={t('common:search')} {...picker} />}
			{picker.hasMore && (
				<Text variant="caption" style={styles.pickerNote}>
					{t('picker.more')}
				</Text>
			)}
			<ServerList
				list={{ items, failure, refetch }}
				empty={<EmptyState icon="magnify" title={t('picker.empty')} description={t('picker.emptyHint')} />}
			>
				{(option) => (
					<ListRow
						title={option.label}
						notes={[option.detail]}
						{...markOf(picker.isPicked(option))}
						onPress={() => picker.choose(option)}
					/>
				)}
			</ServerList>
			{!!submitLabel && (
				<Button
					label={t('picker.submit', { label: submitLabel, picked: picker.pickedCount })}
					disabled={picker.pickedCount === 0}
					onPress={picker.submit}
					style={styles.pickerSubmit}
				/>
			)}
		</Screen>
	);
}
