import type { Message } from '@bim/state';
import { selectIsOffline, selectPartnerReadAt, useAppSelector } from '@bim/state';
import { i18n } from '@bim/text';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../../componentUI';
import { useStyles } from './styles';

const MARKS = {
	sending: { name: 'clock-outline', tone: 'timestamp' },
	sent: { name: 'check', tone: 'timestamp' },
	read: { name: 'check-all', tone: 'accentText' },
	failed: { name: 'alert-circle', tone: 'dangerText' }
} as const;

const Mark = memo(function Mark({ status, inWords }: { status: keyof typeof MARKS; inWords: boolean }) {
	const styles = useStyles();
	const label = i18n.t(`chat:status.${status}`);
	return (
		<View role="img" aria-label={label} style={inWords ? styles.flag : styles.cornerMark}>
			{inWords && <Text style={status === 'failed' ? styles.failedLabel : styles.time}>{label}</Text>}
			<Icon {...MARKS[status]} size={14} />
		</View>
	);
});

/** A grouped row has room only for the icon, unless its message is stuck and so deserves a line. */
export function StatusMark({ message, inByline }: { message: Message; inByline: boolean }) {
	const { status, createdAt, conversationId } = message;
	const isRead = useAppSelector((state) => status === 'sent' && createdAt <= selectPartnerReadAt(state, conversationId));
	const isStuck = useAppSelector((state) => status === 'failed' || (status === 'sending' && selectIsOffline(state)));
	return <Mark status={isRead ? 'read' : status} inWords={inByline || isStuck} />;
}
