import type { ActionOutput } from '@bim/domain';
import { DASHBOARD_PERIODS } from '@bim/domain';
import { i18n } from '@bim/text';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useAnswer } from '../../core/action-hooks';
import type { AdminIcon } from '../desk/display';
import { figureOf } from '../desk/words';

const t = i18n.getFixedT(null, 'insights');

export interface DashboardTile {
	icon: AdminIcon;
	label: string;
	figure: string;
	note: string;
}

export interface DailyCount {
	label: string;
	messages: number;
}

function tilesOf({ users, messages, media, activeRooms, mood }: ActionOutput<'dashboard.get'>): DashboardTile[] {
	return [
		{ icon: 'account-multiple-outline', label: t('tiles.users'), figure: figureOf(users), note: t('tiles.usersNote') },
		{ icon: 'message-text-outline', label: t('tiles.messages'), figure: figureOf(messages), note: t('tiles.messagesNote') },
		{ icon: 'image-multiple-outline', label: t('tiles.media'), figure: figureOf(media), note: t('tiles.mediaNote') },
		{ icon: 'forum-outline', label: t('tiles.activeRooms'), figure: figureOf(activeRooms), note: t('tiles.activeRoomsNote') },
		{
			icon: 'emoticon-happy-outline',
			label: t('tiles.mood'),
			figure: mood?.toFixed(1) ?? t('tiles.noFigure'),
			note: t(mood === null ? 'tiles.moodHidden' : 'tiles.moodNote')
		}
	];
}

function chartOf({ daily }: ActionOutput<'dashboard.get'>) {
	// The dates are already the organisation's, and parse as midnight in UTC.
	const calendar = new Intl.DateTimeFormat(i18n.language, { timeZone: 'UTC', month: 'short', day: 'numeric' });
	const days = daily.map(({ date, messages }): DailyCount => ({ label: calendar.format(Date.parse(date)), messages }));
	const busiest = maxBy(days, ({ messages }) => messages);
	return { days, summary: busiest?.messages ? t('chart.busiest', { day: busiest.label, count: busiest.messages }) : t('chart.empty') };
}

export function useDashboard() {
	const [period, setPeriod] = useState<(typeof DASHBOARD_PERIODS)[number]>(DASHBOARD_PERIODS[0]);
	const { answer, latest, failure, refetch } = useAnswer('dashboard.get', { days: period });
	return {
		period,
		setPeriod,
		periods: DASHBOARD_PERIODS.map((days) => ({ value: days, label: t('period.days', { days }) })),
		figures: latest && { tiles: tilesOf(latest), chart: chartOf(latest) },
		/** The figures are still those of the period before. */
		isStale: !answer,
		failure,
		refetch
	};
}
