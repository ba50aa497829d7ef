import type { JobProgress } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../../componentUI';
import { FactRows } from '../parts/Details';
import { StandingTag } from '../parts/StandingTag';
import { useStyles } from './styles';

export function JobRows({ progress: { standing, story, isRunning, share = 0, totals } }: { progress: JobProgress }) {
	const { t } = useTranslation('admin');
	const styles = useStyles();
	const percent = Math.round(share * 100);
	return (
		<>
			<MenuRow title={t('job.progress')} description={story} trailing={<StandingTag {...standing} />} />
			{isRunning && (
				<View
					accessible
					role="progressbar"
					aria-label={t('job.progress')}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={percent}
					style={styles.track}
				>
					<View style={[styles.done, { width: `${percent}%` }]} />
				</View>
			)}
			<FactRows facts={totals} />
		</>
	);
}
