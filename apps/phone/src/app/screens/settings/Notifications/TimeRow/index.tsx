import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import moment from 'moment';
import { Platform } from 'react-native';
import { MenuRow } from '../../../../componentUI';
import type { TimeRowProps } from './props';

const CLOCK = 'HH:mm';

export function TimeRow({ title, time, onChange }: TimeRowProps) {
	const is24Hour = useCalendars()[0].uses24hourClock ?? true;
	const chosen = moment(time, CLOCK);
	const picker = {
		mode: 'time',
		value: chosen.toDate(),
		onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format(CLOCK))
	} as const;

	if (Platform.OS === 'ios')
		return <MenuRow title={title} trailing={<DateTimePicker {...picker} display="compact" accessibilityLabel={title} />} />;
	return (
		<MenuRow title={title} value={chosen.format(is24Hour ? CLOCK : 'LT')} onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })} />
	);
}
