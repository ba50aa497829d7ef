import { space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, overflow: 'hidden' },
	filling: { position: 'absolute', width: '100%', height: '100%' },
	inert: { pointerEvents: 'none' }
});
