import { selectStorageFailed, useAppSelector } from '@bim/state';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { useStyles } from './styles';

export function StorageWarning() {
	const { t } = useTranslation();
	const styles = useStyles();
	const storageFailed = useAppSelector(selectStorageFailed);
	const isFocused = useIsFocused();
	return storageFailed && isFocused ? <Banner kind="warning" message={t('problem.storageFull')} style={styles.warning} /> : null;
}
