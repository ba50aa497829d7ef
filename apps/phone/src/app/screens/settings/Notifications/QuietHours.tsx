import { chooseQuietHours, selectSettings, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Banner, MenuGroup, SwitchRow } from '../../../componentUI';
import { TimeRow } from './TimeRow';

const NIGHT = ['22:00', '07:00'] as const;

export function QuietHours() {
	const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
	const dispatch = useAppDispatch();
	const { quietStart, quietEnd, timeZone } = useAppSelector(selectSettings);
	const isOn = quietStart !== null && quietEnd !== null;
	const choose = (start: string | null, end: string | null) => dispatch(chooseQuietHours(start, end));

	return (
		<>
			<MenuGroup footer={isOn && timeZone ? t('quietZone', { timeZone: timeZone.replaceAll('_', ' ') }) : undefined}>
				<SwitchRow
					icon="weather-night"
					title={t('quietHours')}
					description={t('quietDescription')}
					value={isOn}
					onChange={(on) => (on ? choose(...NIGHT) : choose(null, null))}
				/>
				{isOn && <TimeRow title={t('start')} time={quietStart} onChange={(start) => choose(start, quietEnd)} />}
				{isOn && <TimeRow title={t('end')} time={quietEnd} onChange={(end) => choose(quietStart, end)} />}
			</MenuGroup>
			{isOn && quietStart === quietEnd && <Banner kind="warning" message={t('sameTimes')} />}
		</>
	);
}
