import { palettes, signInPalette } from '@bim/look';
import { useSignIn } from '@bim/state';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '../../componentUI';
import { Mark } from '../../components/Mark';
import { useSession } from '../../contexts/session';
import { onDismissKey } from '../../platform/dismiss-key';
import { PaletteContext } from '../../theme';
import { EmailStep } from './steps/EmailStep';
import { OrganisationStep } from './steps/OrganisationStep';
import { PasswordStep } from './steps/PasswordStep';
import { styles } from './styles';

/** Keeps the button under the field above the keyboard too. */
const BUTTON_CLEARANCE = 120;

export function SignInScreen({ endedByServer }: { endedByServer: boolean }) {
	const { t } = useTranslation();
	const flow = useSignIn(useSession());
	const { step } = flow;
	const goBack = useEffectEvent(flow.changeEmail);

	useEffect(() => (step === 'email' ? undefined : onDismissKey(() => goBack())), [step]);

	return (
		<PaletteContext value={palettes.light}>
			<StatusBar style="dark" />
			<LinearGradient colors={signInPalette.ground} style={styles.fill}>
				<SafeAreaView style={styles.fill}>
					<KeyboardAwareScrollView bottomOffset={BUTTON_CLEARANCE} keyboardShouldPersistTaps="handled">
						<View style={styles.content}>
							<View style={styles.mark}>
								<Mark size={64} color={signInPalette.button[0]} />
								<Text variant="label" style={styles.appName}>
									{t('appName')}
								</Text>
							</View>
							{step === 'email' && <EmailStep flow={flow} endedByServer={endedByServer} />}
							{step === 'password' && <PasswordStep flow={flow} />}
							{step === 'organisation' && <OrganisationStep flow={flow} />}
						</View>
					</KeyboardAwareScrollView>
				</SafeAreaView>
			</LinearGradient>
		</PaletteContext>
	);
}
