import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { usePalette } from '../../../theme';
import type { CalendarProps } from './calendar-props';

/** A month to tap on iOS, and the system's own dialog on Android. */
export function Calendar({ label, date, onChange, onDismiss }: CalendarProps) {
	return (
		<DateTimePicker
			mode="date"
			{...Platform.select({ ios: { display: 'inline' as const } })}
			aria-label={label}
			accentColor={usePalette().accentText}
			value={moment(date).toDate()}
			onValueChange={(_event, picked) => onChange(moment(picked).format(moment.HTML5_FMT.DATE))}
			onDismiss={onDismiss}
		/>
	);
}
