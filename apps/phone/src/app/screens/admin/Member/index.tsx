import type { MemberView } from '@bim/domain';
import {
	auditSentence,
	deviceUseOf,
	memberAlerts,
	memberCommands,
	memberFacts,
	memberStanding,
	signOutDeviceCommand,
	signOutEverywhereCommand,
	useAnswer,
	useDesk,
	useRecentTrail
} from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, MenuGroup, MenuRow } from '../../../componentUI';
import { useEntrySheet } from '../Audit/useEntrySheet';
import { Awaited } from '../parts/Awaited';
import { CommandRows, RowCommand } from '../parts/Commands';
import { FactRows } from '../parts/Details';
import { Portrait } from '../parts/Portrait';
import type { AdminScreenProps } from '../routes';
import { useAdminNavigation } from '../routes';

function Devices({ member }: { member: MemberView }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const devices = useAnswer('device.list', { memberId: member.id });
	return (
		<Awaited value={devices.answer} reading={devices}>
			{({ items }) => (
				<MenuGroup title={t('devices.title')}>
					{items.map((device) => (
						<MenuRow
							key={device.id}
							icon="devices"
							title={device.name}
							description={deviceUseOf(desk, device)}
							trailing={<RowCommand command={signOutDeviceCommand(desk, device)} subject={device.name} />}
						/>
					))}
					{items.length > 0 ? (
						<CommandRows commands={[signOutEverywhereCommand(desk, member)]} />
					) : (
						<MenuRow title={t('devices.empty')} disabled />
					)}
				</MenuGroup>
			)}
		</Awaited>
	);
}

function Trail({ memberId }: { memberId: string }) {
	const { t } = useTranslation('admin');
	const { timeOf } = useDesk();
	const navigation = useAdminNavigation();
	const showEntry = useEntrySheet();
	const trail = useRecentTrail(memberId);
	return (
		<Awaited value={trail.answer} reading={trail}>
			{({ items }) => (
				<MenuGroup title={t('member.trail')}>
					{items.map((entry) => (
						<MenuRow key={entry.id} title={auditSentence(entry)} description={timeOf(entry.at)} onPress={() => showEntry(entry)} />
					))}
					<MenuRow icon="history" title={t('member.trailAbout')} chevron onPress={() => navigation.push('audit', { targetId: memberId })} />
					<MenuRow
						icon="account-arrow-right-outline"
						title={t('member.trailBy')}
						chevron
						onPress={() => navigation.push('audit', { actorId: memberId })}
					/>
				</MenuGroup>
			)}
		</Awaited>
	);
}

export function MemberScreen({ route }: AdminScreenProps<'member'>) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const reading = useAnswer('member.get', route.params);
	return (
		<FormScreen title={t('member.title')}>
			<Awaited value={reading.answer} reading={reading} skeletonRows={6}>
				{(member) => (
					<>
						<Portrait name={member.displayName} avatarUrl={member.avatarUrl} standing={memberStanding(member)} />
						{memberAlerts(desk, member).map((alert) => (
							<Banner key={alert} kind="warning" message={alert} />
						))}
						<MenuGroup>
							<FactRows facts={memberFacts(desk, member)} />
						</MenuGroup>
						<MenuGroup>
							<CommandRows commands={memberCommands(desk, member)} />
						</MenuGroup>
						<Devices member={member} />
						<Trail memberId={member.id} />
					</>
				)}
			</Awaited>
		</FormScreen>
	);
}
