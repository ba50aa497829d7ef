import { useAnswer } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { ErrorState, FormScreen, SkeletonRows } from '../../../componentUI';
import { DeviceGroups } from './DeviceGroups';

export function DevicesScreen() {
	const { t } = useTranslation('settings');
	const { answer, failure, isFetching, refetch } = useAnswer('device.list', {});
	const placeholder = failure && !isFetching ? <ErrorState message={failure.message} onRetry={() => void refetch()} /> : <SkeletonRows count={3} />;

	return <FormScreen title={t('devices.title')}>{answer ? <DeviceGroups devices={answer.items} /> : placeholder}</FormScreen>;
}
