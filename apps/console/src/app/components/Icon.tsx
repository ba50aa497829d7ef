import type { AdminIcon } from '@bim/state';
import * as mdi from '@mdi/js';
import { clsx } from 'clsx';

const SHARED_PATHS: Record<AdminIcon, string> = {
	'account-arrow-right-outline': mdi.mdiAccountArrowRightOutline,
	'account-check-outline': mdi.mdiAccountCheckOutline,
	'account-multiple-outline': mdi.mdiAccountMultipleOutline,
	'account-plus-outline': mdi.mdiAccountPlusOutline,
	'account-remove-outline': mdi.mdiAccountRemoveOutline,
	'archive-arrow-up-outline': mdi.mdiArchiveArrowUpOutline,
	'archive-outline': mdi.mdiArchiveOutline,
	at: mdi.mdiAt,
	'call-merge': mdi.mdiCallMerge,
	'check-all': mdi.mdiCheckAll,
	close: mdi.mdiClose,
	'delete-clock-outline': mdi.mdiDeleteClockOutline,
	'delete-outline': mdi.mdiDeleteOutline,
	domain: mdi.mdiDomain,
	'email-fast-outline': mdi.mdiEmailFastOutline,
	'emoticon-happy-outline': mdi.mdiEmoticonHappyOutline,
	'forum-outline': mdi.mdiForumOutline,
	gavel: mdi.mdiGavel,
	history: mdi.mdiHistory,
	'image-multiple-outline': mdi.mdiImageMultipleOutline,
	'key-change': mdi.mdiKeyChange,
	logout: mdi.mdiLogout,
	'message-text-outline': mdi.mdiMessageTextOutline,
	'pause-circle-outline': mdi.mdiPauseCircleOutline,
	'pencil-outline': mdi.mdiPencilOutline,
	plus: mdi.mdiPlus,
	'puzzle-outline': mdi.mdiPuzzleOutline,
	'send-outline': mdi.mdiSendOutline,
	'shield-lock-outline': mdi.mdiShieldLockOutline,
	'sitemap-outline': mdi.mdiSitemapOutline,
	'tray-arrow-down': mdi.mdiTrayArrowDown,
	'view-dashboard-outline': mdi.mdiViewDashboardOutline
};

const PATHS = {
	...SHARED_PATHS,
	'alert-circle-outline': mdi.mdiAlertCircleOutline,
	'arrow-down': mdi.mdiArrowDown,
	'arrow-up': mdi.mdiArrowUp,
	'check-circle': mdi.mdiCheckCircle,
	'chevron-left': mdi.mdiChevronLeft,
	'chevron-right': mdi.mdiChevronRight,
	'circle-outline': mdi.mdiCircleOutline,
	'content-copy': mdi.mdiContentCopy,
	'dots-horizontal': mdi.mdiDotsHorizontal,
	'file-delimited-outline': mdi.mdiFileDelimitedOutline,
	'information-outline': mdi.mdiInformationOutline,
	loading: mdi.mdiLoading,
	magnify: mdi.mdiMagnify,
	menu: mdi.mdiMenu,
	'tray-arrow-up': mdi.mdiTrayArrowUp,
	'unfold-more-horizontal': mdi.mdiUnfoldMoreHorizontal,
	'weather-night': mdi.mdiWeatherNight,
	'white-balance-sunny': mdi.mdiWhiteBalanceSunny
};

export type IconName = keyof typeof PATHS;

export function Icon({ name, size = 18, className }: { name: IconName; size?: number; className?: string }) {
	return (
		<svg
			aria-hidden
			viewBox="0 0 24 24"
			width={size}
			height={size}
			className={clsx('shrink-0 fill-current', name === 'loading' && 'animate-spin', className)}
		>
			<path d={PATHS[name]} />
		</svg>
	);
}
