import type { DashboardTile } from '@bim/state';
import { useDashboard } from '@bim/state';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Controls';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Awaited, Loading } from '../../components/States';
import { Checklist } from './Checklist';

// The router fetches this page even behind Sign-in, so Recharts waits until there is a chart to draw.
const DailyChart = lazy(async () => ({ default: (await import('./DailyChart')).DailyChart }));

function Tile({ icon, label, figure, note }: DashboardTile) {
	return (
		<div role="group" aria-label={label} className="rounded-lg border bg-card p-4">
			<span className="mb-3 grid size-10 place-items-center rounded-lg bg-accent text-on-accent">
				<Icon name={icon} size={22} />
			</span>
			<p className="font-medium">{label}</p>
			<strong className="block text-2xl font-bold tabular-nums">{figure}</strong>
			<p className="mt-1 text-xs text-secondary">{note}</p>
		</div>
	);
}

export function DashboardPage() {
	const { t } = useTranslation('insights');
	const dashboard = useDashboard();
	const periodPicker = <Segments label={t('period.label')} options={dashboard.periods} value={dashboard.period} onChange={dashboard.setPeriod} />;

	return (
		<Page section="dashboard" actions={periodPicker}>
			<Checklist />
			<Awaited value={dashboard.figures} reading={dashboard}>
				{({ tiles, chart }) => (
					<div aria-busy={dashboard.isStale} className="flex flex-col gap-6 transition-opacity aria-busy:opacity-60">
						<div className="grid grid-cols-2 gap-4 md:grid-cols-3 xl:grid-cols-5">
							{tiles.map((tile) => (
								<Tile key={tile.label} {...tile} />
							))}
						</div>
						<Card title={t('chart.title')} summary={chart.summary}>
							<div className="h-64 sm:h-88">
								<Suspense fallback={<Loading />}>
									<DailyChart days={chart.days} />
								</Suspense>
							</div>
						</Card>
					</div>
				)}
			</Awaited>
		</Page>
	);
}
