import type { DeviceView } from '@bim/domain';
import { selectIdentity, useAppSelector, useCall } from '@bim/state';
import { partition } from 'es-toolkit';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, MenuRow, toast, useOverlay } from '../../../componentUI';

export function DeviceGroups({ devices }: { devices: DeviceView[] }) {
	const { t } = useTranslation(['settings', 'common']);
	const call = useCall();
	const { confirm } = useOverlay();
	const { deviceId } = useAppSelector(selectIdentity);
	const [[current], others] = partition(devices, ({ id }) => id === deviceId);

	async function signOut(title: string, revoke: () => Promise<unknown>) {
		if (!(await confirm({ title, message: t('devices.signOutMessage'), confirmLabel: t('common:signOut'), destructive: true }))) return;
		await revoke().then(() => toast.success(t('devices.signedOut')), toast.failure);
	}
	const signOutOne = ({ id, name }: DeviceView) =>
		void signOut(t('devices.signOutOneTitle', { name }), () => call('device.revoke', { deviceId: id }));
	const signOutOthers = () => void signOut(t('devices.signOutAllTitle'), () => call('device.revokeAll', {}));

	return (
		<>
			{current && (
				<MenuGroup title={t('devices.thisDevice')}>
					<MenuRow
						icon="cellphone-check"
						title={current.name}
						description={t('devices.signedIn', { date: moment(current.createdAt).format('D MMMM YYYY') })}
					/>
				</MenuGroup>
			)}
			<MenuGroup title={t('devices.others')} footer={t('devices.othersHint')}>
				{others.map((device) => (
					<MenuRow
						key={device.id}
						icon="cellphone-link"
						title={device.name}
						description={t('devices.lastUsed', { ago: moment.min(moment(device.lastUsedAt), moment()).fromNow() })}
						trailing={
							<Button
								kind="plain"
								label={t('common:signOut')}
								aria-label={t('devices.signOutOne', { name: device.name })}
								onPress={() => signOutOne(device)}
							/>
						}
					/>
				))}
				{others.length === 0 ? (
					<MenuRow disabled title={t('devices.noOthers')} />
				) : (
					<MenuRow destructive icon="logout" title={t('devices.signOutAll')} onPress={signOutOthers} />
				)}
			</MenuGroup>
		</>
	);
}
