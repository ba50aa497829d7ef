import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Chip, Dialog } from '../../../componentUI';
import { Calendar } from './Calendar';

function DatePrompt({ label, onEnd }: { label: string; onEnd: (date?: string) => void }) {
	const { t } = useTranslation();
	const [date, setDate] = useState(() => moment().format(moment.HTML5_FMT.DATE));

	if (Platform.OS === 'android') return <Calendar label={label} date={date} onChange={onEnd} onDismiss={() => onEnd()} />;
	return (
		<Dialog title={label} onClose={() => onEnd()}>
			<Calendar label={label} date={date} onChange={setDate} />
			<Button label={t('done')} disabled={!date} onPress={() => onEnd(date)} />
		</Dialog>
	);
}

/** A tap picks a date, and the next lifts it again. */
export function DateChip({ label, date, onChange }: { label: string; date?: string; onChange: (date?: string) => void }) {
	const { t } = useTranslation('admin');
	const [isPicking, setPicking] = useState(false);

	function end(picked?: string) {
		setPicking(false);
		onChange(picked);
	}

	if (date) return <Chip selected icon="close" label={t('named', { label, name: moment(date).format('ll') })} onPress={() => onChange()} />;
	return (
		<>
			<Chip icon="calendar-outline" label={label} onPress={() => setPicking(true)} />
			{isPicking && <DatePrompt label={label} onEnd={end} />}
		</>
	);
}
