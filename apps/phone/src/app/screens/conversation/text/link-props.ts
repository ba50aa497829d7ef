import { i18n } from '@bim/text';
import type { TextProps } from 'react-native';
import { Linking } from 'react-native';
import { toast } from '../../../componentUI';

export const linkProps = (href: string): TextProps => ({
	role: 'link',
	onPress: () => void Linking.openURL(href).catch(() => toast.error(i18n.t('chat:message.linkFailed')))
});
