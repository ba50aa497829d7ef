import { LIMITS } from '@bim/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useStyles } from './styles';

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
	value: string;
	onChangeText: (text: string) => void;
	style?: StyleProp<ViewStyle>;
}

export function SearchBox({ placeholder, style, ...rest }: Props) {
	const { t } = useTranslation();
	const styles = useStyles();
	const palette = usePalette();
	const [isFocused, setFocused] = useState(false);
	const label = placeholder ?? t('search');

	return (
		<View style={[styles.pill, isFocused && styles.focused, style]}>
			<Icon name="magnify" tone="muted" />
			<TextInput
				{...rest}
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColor={palette.muted}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				maxLength={LIMITS.searchLength}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={styles.input}
			/>
			{!!rest.value && (
				<IconButton icon="close-circle" tone="muted" label={t('clearSearch')} onPress={() => rest.onChangeText('')} style={styles.clear} />
			)}
		</View>
	);
}
