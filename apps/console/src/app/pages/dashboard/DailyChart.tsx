import type { DailyCount } from '@bim/state';
import { figureOf } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { CartesianGrid, Line, LineChart, Tooltip, XAxis, YAxis } from 'recharts';

const MOST_DAYS_WITH_DOTS = 30;
const AXIS = { axisLine: false, tickLine: false, tickMargin: 10, tick: { fontSize: 12, fill: 'var(--secondary)' } };
const TOOLTIP = { background: 'var(--card)', borderColor: 'var(--border)', borderRadius: 8 };

export function DailyChart({ days }: { days: DailyCount[] }) {
	const { t } = useTranslation('insights');
	return (
		<LineChart responsive width="100%" height="100%" data={days} aria-label={t('chart.title')} margin={{ top: 8, right: 20, bottom: 4 }}>
			<CartesianGrid vertical={false} strokeDasharray="3 3" stroke="var(--grid)" />
			<XAxis {...AXIS} dataKey="label" minTickGap={24} />
			<YAxis {...AXIS} width="auto" allowDecimals={false} tickFormatter={figureOf} />
			<Tooltip contentStyle={TOOLTIP} itemStyle={{ color: 'var(--accentText)' }} separator=": " cursor={{ stroke: 'var(--border)' }} />
			<Line
				type="monotone"
				dataKey="messages"
				name={t('chart.series')}
				stroke="var(--accent)"
				strokeWidth={2.5}
				dot={days.length <= MOST_DAYS_WITH_DOTS && { r: 4, fill: 'var(--card)' }}
				isAnimationActive={false}
			/>
		</LineChart>
	);
}
