import type { Fact } from '@bim/state';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MenuRow, Text, toast } from '../../../componentUI';
import { useStyles } from './styles';

/** Longer values go under their label, where nothing is cut off. */
const LONGEST_VALUE_BESIDE = 22;

export const FactRows = ({ facts }: { facts: Fact[] }) =>
	facts.map(({ label, value }) => (
		<MenuRow key={label + value} title={label} {...(value.length > LONGEST_VALUE_BESIDE ? { description: value } : { value })} />
	));

export function Panel({ title, children }: { title: string; children: ReactNode }) {
	return (
		<View style={useStyles().panel}>
			<Text role="heading" variant="header">
				{title}
			</Text>
			{children}
		</View>
	);
}

export function CopyBox({ label, hint, value }: { label: string; hint?: string; value: string }) {
	const { t } = useTranslation(['common', 'admin']);
	const styles = useStyles();
	const copy = () =>
		void setStringAsync(value).then((isCopied) => (isCopied ? toast.success(t('copied')) : toast.error(t('admin:notCopied'))), toast.failure);
	return (
		<View style={styles.copy}>
			<Text variant="label">{label}</Text>
			<View style={styles.copyBox}>
				<Text selectable tone="strong" style={styles.code}>
					{value}
				</Text>
				<IconButton icon="content-copy" label={t('admin:named', { label: t('copy'), name: label })} onPress={copy} />
			</View>
			{!!hint && <Text variant="caption">{hint}</Text>}
		</View>
	);
}
