import { i18n } from '@bim/text';
import { View } from 'react-native';
import { Text } from '../../../componentUI';
import { dayLabel } from '../text/time-labels';
import { useToday } from '../text/useToday';
import { useStyles } from './styles';

function Divider({ label, isAlert }: { label: string; isAlert?: boolean }) {
	const styles = useStyles();
	const rule = <View style={[styles.rule, isAlert && styles.alertRule]} />;
	return (
		<View style={styles.divider}>
			{rule}
			<Text role="heading" aria-level={2} variant="caption" weight="600" tone={isAlert ? 'dangerText' : 'muted'}>
				{label}
			</Text>
			{rule}
		</View>
	);
}

export const DayDivider = ({ at }: { at: number }) => <Divider label={dayLabel(at, useToday())} />;

export const UnreadDivider = () => <Divider label={i18n.t('chat:conversation.unreadDivider')} isAlert />;
