import type { MemberDetail } from '@bim/domain';
import {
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
import { useParams } from 'react-router';
import { LinkButton } from '../../components/Button';
import { Card, Facts, Row, Rows } from '../../components/Card';
import { CommandButton, CommandButtons } from '../../components/Commands';
import { Notice, Tag } from '../../components/Marks';
import { Page } from '../../components/Page';
import { Awaited } from '../../components/States';
import { AuditEntries } from '../audit/AuditEntries';

function Devices({ member }: { member: MemberDetail }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const reading = useAnswer('device.list', { memberId: member.id });
	const hasDevices = Boolean(reading.answer?.items.length);
	return (
		<Card title={t('devices.title')} actions={hasDevices && <CommandButton command={signOutEverywhereCommand(desk, member)} />}>
			<Awaited value={reading.answer} reading={reading}>
				{({ items }) => (
					<Rows empty={t('devices.empty')}>
						{items.map((device) => (
							<Row key={device.id} title={device.name} detail={deviceUseOf(desk, device)}>
								<CommandButton command={signOutDeviceCommand(desk, device)} subject={device.name} />
							</Row>
						))}
					</Rows>
				)}
			</Awaited>
		</Card>
	);
}

function Trail({ memberId }: { memberId: string }) {
	const { t } = useTranslation('admin');
	const reading = useRecentTrail(memberId);
	const links = (
		<>
			<LinkButton to={`/audit?targetId=${memberId}`} icon="history">
				{t('member.trailAbout')}
			</LinkButton>
			<LinkButton to={`/audit?actorId=${memberId}`} icon="account-arrow-right-outline">
				{t('member.trailBy')}
			</LinkButton>
		</>
	);
	return (
		<Card title={t('member.trail')} actions={links}>
			<Awaited value={reading.answer} reading={reading}>
				{({ items }) => <AuditEntries entries={items} />}
			</Awaited>
		</Card>
	);
}

export function MemberPage() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { memberId = '' } = useParams();
	const reading = useAnswer('member.get', { memberId });

	return (
		<Awaited value={reading.answer} reading={reading}>
			{(member) => (
				<Page
					section="members"
					title={member.displayName}
					summary={<Tag {...memberStanding(member)} />}
					actions={<CommandButtons commands={memberCommands(desk, member)} />}
				>
					{memberAlerts(desk, member).map((alert) => (
						<Notice key={alert} tone="waiting">
							{alert}
						</Notice>
					))}
					<Card title={t('member.details')}>
						<Facts facts={memberFacts(desk, member)} />
					</Card>
					<Devices member={member} />
					<Trail memberId={member.id} />
				</Page>
			)}
		</Awaited>
	);
}
