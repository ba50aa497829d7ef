import type { AdminIcon } from './desk/display';

/** The areas of administration, in the order of both menus. */
export const ADMIN_SECTIONS = [
	{ id: 'dashboard', icon: 'view-dashboard-outline' },
	{ id: 'members', icon: 'account-multiple-outline' },
	{ id: 'departments', icon: 'sitemap-outline' },
	{ id: 'rooms', icon: 'forum-outline' },
	{ id: 'audit', icon: 'history' },
	{ id: 'integrations', icon: 'puzzle-outline' },
	{ id: 'organisation', icon: 'domain' },
	{ id: 'security', icon: 'shield-lock-outline' }
] as const satisfies { id: string; icon: AdminIcon }[];

export type AdminSection = (typeof ADMIN_SECTIONS)[number]['id'];
