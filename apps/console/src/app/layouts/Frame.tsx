import { ADMIN_SECTIONS, useReread } from '@bim/state';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, useLocation } from 'react-router';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Modal } from '../components/Modal';
import { Header } from './Header';

function SectionLinks({ onFollow }: { onFollow?: () => void }) {
	const { t } = useTranslation('admin');
	return (
		<nav aria-label={t('console.navigation')} className="flex flex-col gap-1 px-4 py-6">
			{ADMIN_SECTIONS.map(({ id, icon }) => (
				<NavLink
					key={id}
					to={`/${id}`}
					onClick={onFollow}
					className="flex min-h-11 items-center gap-2.5 rounded-md px-4 text-base font-medium hover:bg-tint aria-[current=page]:bg-active aria-[current=page]:text-accent-ink"
				>
					<Icon name={icon} size={20} />
					{t(`sections.${id}.title`)}
				</NavLink>
			))}
		</nav>
	);
}

export function Frame() {
	const { t } = useTranslation(['admin', 'common']);
	const { pathname } = useLocation();
	const [isDrawerOpen, setDrawerOpen] = useState(false);
	const closeDrawer = () => setDrawerOpen(false);
	const content = useRef<HTMLElement>(null);

	// A new page starts at its top, with the keyboard already past the menu.
	useEffect(() => {
		scrollTo(0, 0);
		content.current?.focus({ preventScroll: true });
	}, [pathname]);

	const reread = useReread();
	useEffect(() => {
		addEventListener('focus', reread);
		return () => removeEventListener('focus', reread);
	}, [reread]);

	return (
		<>
			<Header onOpenMenu={() => setDrawerOpen(true)} />
			<div className="flex items-start">
				<div className="sticky top-15 max-h-[calc(100dvh-3.75rem)] w-60 shrink-0 overflow-y-auto max-lg:hidden">
					<SectionLinks />
				</div>
				<main key={pathname} ref={content} tabIndex={-1} className="min-w-0 flex-1 px-4 pt-6 pb-16 outline-none lg:pr-8">
					<Outlet />
				</main>
			</div>
			{isDrawerOpen && (
				<Modal label={t('console.navigation')} onClose={closeDrawer} className="h-dvh max-h-none w-72">
					<div className="flex h-15 items-center gap-3 border-b px-2 text-[15px] font-semibold">
						<IconButton label={t('common:close')} onClick={closeDrawer}>
							<Icon name="close" size={24} />
						</IconButton>
						{t('console.name')}
					</div>
					<SectionLinks onFollow={closeDrawer} />
				</Modal>
			)}
		</>
	);
}
