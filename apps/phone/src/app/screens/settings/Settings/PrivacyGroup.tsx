import { appLockChosen, selectHasAppLock, selectIsAppLockRequired, selectSettings, settingsChosen, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { MenuGroup, SwitchRow } from '../../../componentUI';

export function PrivacyGroup() {
	const { t } = useTranslation('settings');
	const dispatch = useAppDispatch();
	const { sendReceipts } = useAppSelector(selectSettings);
	const hasAppLock = useAppSelector(selectHasAppLock);
	const isLockRequired = useAppSelector(selectIsAppLockRequired);

	return (
		<MenuGroup title={t('privacy')}>
			<SwitchRow
				icon="check-all"
				title={t('receipts.title')}
				description={t('receipts.description')}
				value={sendReceipts}
				onChange={(on) => dispatch(settingsChosen({ sendReceipts: on }))}
			/>
			<SwitchRow
				icon="lock-outline"
				title={t('lock.title')}
				description={t(isLockRequired ? 'lock.required' : 'lock.description')}
				value={hasAppLock}
				disabled={isLockRequired}
				onChange={(on) => dispatch(appLockChosen(on))}
			/>
		</MenuGroup>
	);
}
