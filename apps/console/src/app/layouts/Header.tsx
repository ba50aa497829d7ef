import { selectMe, useDesk } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../components/Button';
import { CommandItem } from '../components/Commands';
import { Icon } from '../components/Icon';
import { Avatar, Logo } from '../components/Marks';
import { Popover } from '../components/Popover';
import { session } from '../session';
import { chooseTheme, useTheme } from '../theme';

function ThemeSwitch() {
	const { t } = useTranslation('admin');
	const other = useTheme() === 'dark' ? 'light' : 'dark';
	return (
		<IconButton label={t(`console.switchTo.${other}`)} onClick={() => chooseTheme(other)}>
			<Icon name={other === 'dark' ? 'weather-night' : 'white-balance-sunny'} size={22} />
		</IconButton>
	);
}

function AccountMenu() {
	const { t } = useTranslation(['admin', 'common']);
	const me = useSelector(selectMe);
	if (!me) return null;
	return (
		<Popover label={t('console.account', { name: me.displayName })} face={<Avatar name={me.displayName} />}>
			<div className="mb-1.5 border-b px-2.5 pt-1.5 pb-3">
				<p className="truncate font-semibold">{me.displayName}</p>
				<p className="truncate text-secondary">{me.email}</p>
			</div>
			<CommandItem command={{ label: t('common:signOut'), icon: 'logout', run: () => session.signOut() }} />
		</Popover>
	);
}

export function Header({ onOpenMenu }: { onOpenMenu: () => void }) {
	const { t } = useTranslation('admin');
	const { organisation } = useDesk();
	return (
		<header className="sticky top-0 z-10 flex h-15 items-center gap-3 border-b bg-page px-4 lg:px-8">
			<IconButton label={t('console.openMenu')} className="-ml-2 lg:hidden" onClick={onOpenMenu}>
				<Icon name="menu" size={24} />
			</IconButton>
			<Logo size={28} />
			<p className="truncate text-[15px] font-semibold">{organisation.name}</p>
			<p className="border-l pl-3 whitespace-nowrap text-secondary max-sm:hidden">{t('console.name')}</p>
			<div className="ml-auto flex gap-1">
				<ThemeSwitch />
				<AccountMenu />
			</div>
		</header>
	);
}
