import { radius } from '@bim/look';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
	toast: { width: '90%', maxWidth: 480, minHeight: 56, borderRadius: radius.pill, boxShadow: '0 4px 16px #00000033', pointerEvents: 'none' }
});
