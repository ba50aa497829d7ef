import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './styles';

interface Props {
	icon: IconName;
	title: string;
	description?: string;
	action?: { label: string; onPress: () => void };
	children?: ReactNode;
}

export function EmptyState({ icon, title, description, action, children }: Props) {
	const styles = useStyles();
	return (
		<View style={styles.state}>
			<View style={styles.picture}>
				<Icon name={icon} size={48} tone="accentText" />
			</View>
			<Text role="heading" variant="header" weight="700" centered>
				{title}
			</Text>
			{!!description && (
				<Text tone="muted" centered>
					{description}
				</Text>
			)}
			{action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
			{children}
		</View>
	);
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry?: () => void }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="alert-circle-outline"
			title={t('problem.title')}
			description={message}
			action={onRetry && { label: t('retry'), onPress: onRetry }}
		/>
	);
}
