import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { screenColumn } from '../../theme/shared-styles';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useStyles } from './styles';

export interface HeaderProps {
	title?: string;
	actions?: ReactNode;
	/** Replaces going back in the navigator. Null leaves the arrow out. */
	onBack?: (() => void) | null;
	/** The first screen of a tab: a larger title, and no way back. */
	tab?: boolean;
	/** Takes the place of the title. */
	children?: ReactNode;
}

export function Header({ title, actions, onBack, tab, children }: HeaderProps) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles();
	const hasArrow = !tab && onBack !== null;

	return (
		<View style={!tab && styles.ruled}>
			<View style={[styles.header, !children && screenColumn, !hasArrow && styles.indented]}>
				{hasArrow && <IconButton icon="arrow-left" tone="strong" label={t('back')} onPress={onBack ?? (() => navigation.goBack())} />}
				<View style={styles.middle}>
					{children ?? (
						<Text role="heading" variant={tab ? 'hero' : 'header'} numberOfLines={1}>
							{title}
						</Text>
					)}
				</View>
				{actions}
			</View>
		</View>
	);
}
