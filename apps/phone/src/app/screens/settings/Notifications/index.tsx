import { NOTIFY_MODES } from '@bim/domain';
import { selectSettings, settingsChosen, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { FormScreen, MenuGroup, RadioRow } from '../../../componentUI';
import { Notices } from '../Notices';
import { QuietHours } from './QuietHours';

const ICONS = { all: 'bell-ring-outline', mentionsDirect: 'at', off: 'bell-off-outline' } as const;

export function NotificationsScreen() {
	const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
	const dispatch = useAppDispatch();
	const settings = useAppSelector(selectSettings);

	return (
		<FormScreen title={t('title')}>
			<Notices />
			<MenuGroup role="radiogroup" title={t('notifyAbout')} footer={t('modeHint')}>
				{NOTIFY_MODES.map((notifyMode) => (
					<RadioRow
						key={notifyMode}
						icon={ICONS[notifyMode]}
						title={t(`mode.${notifyMode}`)}
						selected={notifyMode === settings.notifyMode}
						onPress={() => dispatch(settingsChosen({ notifyMode }))}
					/>
				))}
			</MenuGroup>
			<QuietHours />
		</FormScreen>
	);
}
