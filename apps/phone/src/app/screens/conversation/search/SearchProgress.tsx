import type { useMessageSearch } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../componentUI';
import { useStyles } from './styles';

export function SearchProgress({ hits, status, searchedCount, progress, cancel, restart }: ReturnType<typeof useMessageSearch>) {
	const { t } = useTranslation(['chat', 'common']);
	const styles = useStyles();
	if (status === 'idle') return null;

	const percent = Math.round(100 * progress);
	return (
		<View style={styles.progress}>
			<View style={styles.progressRow}>
				<View role="status" style={styles.grow}>
					<Text variant="caption" weight="600" tone="text">
						{t('search.found', { count: hits.length })} · {t('search.searched', { count: searchedCount })}
					</Text>
					{status !== 'done' && <Text variant="caption">{t(`search.${status}`)}</Text>}
				</View>
				{status === 'searching' && <Button kind="plain" label={t('common:cancel')} onPress={cancel} />}
				{(status === 'cancelled' || status === 'unreachable') && <Button kind="plain" label={t('search.again')} onPress={restart} />}
			</View>
			<View style={styles.track}>
				{status === 'searching' && (
					<View
						role="progressbar"
						aria-label={t('search.searching')}
						aria-valuenow={percent}
						style={[styles.done, { width: `${percent}%` }]}
					/>
				)}
			</View>
		</View>
	);
}
