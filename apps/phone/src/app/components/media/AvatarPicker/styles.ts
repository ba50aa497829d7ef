import { space } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	picker: { alignItems: 'center', gap: space.xxs, paddingTop: space.sm },
	actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
});
