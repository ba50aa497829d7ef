import { moodChosen, moodSkipped, selectIsMoodDue, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, toast, Touchable } from '../../componentUI';
import { useStyles } from './styles';

const FACES = [
	{ score: 1, icon: 'emoticon-cry-outline', tone: 'dangerText' },
	{ score: 2, icon: 'emoticon-sad-outline', tone: 'warningText' },
	{ score: 3, icon: 'emoticon-neutral-outline', tone: 'muted' },
	{ score: 4, icon: 'emoticon-happy-outline', tone: 'accentText' },
	{ score: 5, icon: 'emoticon-excited-outline', tone: 'successText' }
] as const;

/** The once-a-day question. It draws nothing once today's has been answered or skipped. */
export function MoodCheckIn() {
	const { t } = useTranslation('settings');
	const styles = useStyles();
	const dispatch = useAppDispatch();
	if (!useAppSelector(selectIsMoodDue)) return null;

	function choose(score: number) {
		dispatch(moodChosen(score));
		toast.success(t('mood.thanks'));
	}

	return (
		<View style={styles.card}>
			<View style={styles.top}>
				<View style={styles.words}>
					<Text role="heading" variant="label">
						{t('mood.question')}
					</Text>
					<Text variant="caption">{t('mood.anonymous')}</Text>
				</View>
				<Button kind="plain" label={t('mood.skip')} onPress={() => dispatch(moodSkipped())} />
			</View>
			<View style={styles.faces}>
				{FACES.map(({ score, icon, tone }) => (
					<Touchable
						key={score}
						aria-label={t('mood.face', { label: t(`mood.score.${score}`), score })}
						onPress={() => choose(score)}
						style={styles.face}
					>
						<Icon name={icon} size={32} tone={tone} />
						<Text variant="tiny">{t(`mood.score.${score}`)}</Text>
					</Touchable>
				))}
			</View>
		</View>
	);
}
