import type { DashboardTile } from '@bim/state';
import { useDashboard } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, FormScreen, Icon, Text } from '../../../componentUI';
import { Awaited } from '../parts/Awaited';
import { Panel } from '../parts/Details';
import { DailyChart } from './DailyChart';
import { useStyles } from './styles';

function Tile({ icon, label, figure, note }: DashboardTile) {
	const { t } = useTranslation('admin');
	const styles = useStyles();
	return (
		<View accessible role="group" aria-label={t('named', { label, name: figure })} accessibilityHint={note} style={styles.tile}>
			<View style={styles.figure}>
				<View style={styles.glyph}>
					<Icon name={icon} tone="onAccent" />
				</View>
				<Text variant="hero">{figure}</Text>
			</View>
			<Text variant="label">{label}</Text>
			<Text variant="caption">{note}</Text>
		</View>
	);
}

export function DashboardScreen() {
	const { t } = useTranslation(['insights', 'admin']);
	const styles = useStyles();
	const dashboard = useDashboard();
	return (
		<FormScreen title={t('admin:sections.dashboard.title')}>
			<Choice label={t('period.label')} options={dashboard.periods} value={dashboard.period} onChange={dashboard.setPeriod} />
			<Awaited value={dashboard.figures} reading={dashboard} skeletonRows={6}>
				{({ tiles, chart }) => (
					<>
						<View style={[styles.tiles, dashboard.isStale && styles.stale]}>
							{tiles.map((tile) => (
								<Tile key={tile.label} {...tile} />
							))}
						</View>
						<Panel title={t('chart.title')}>
							<DailyChart {...chart} />
							<Text variant="caption" aria-hidden>
								{chart.summary}
							</Text>
						</Panel>
					</>
				)}
			</Awaited>
		</FormScreen>
	);
}
