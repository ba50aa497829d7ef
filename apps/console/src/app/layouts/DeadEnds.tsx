import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Empty } from '../components/States';
import { session } from '../session';

export function NotFound() {
	const { t } = useTranslation('admin');
	return <Empty icon="magnify" title={t('console.notFound.title')} message={t('console.notFound.message')} />;
}

export function Crashed() {
	const { t } = useTranslation('admin');
	return (
		<Empty icon="alert-circle-outline" title={t('console.crashed.title')} message={t('console.crashed.message')}>
			<Button onClick={() => location.reload()}>{t('console.crashed.reload')}</Button>
		</Empty>
	);
}

export function NotAdmin({ email }: { email: string }) {
	const { t } = useTranslation(['admin', 'common']);
	return (
		<main className="grid min-h-dvh place-items-center">
			<Empty icon="shield-lock-outline" title={t('console.notAdmin.title')} message={t('console.notAdmin.message', { email })}>
				<Button icon="logout" onClick={() => void session.signOut()}>
					{t('common:signOut')}
				</Button>
			</Empty>
		</main>
	);
}
