import type { ComponentType } from 'react';
import { createHashRouter, replace } from 'react-router';
import { Crashed, NotFound } from './layouts/DeadEnds';
import { SessionGate } from './layouts/SessionGate';
import { Splash } from './layouts/Splash';

const page = (path: string, Component: () => Promise<ComponentType>) => ({ path, lazy: { Component } });

export const router = createHashRouter([
	{
		Component: SessionGate,
		ErrorBoundary: Crashed,
		children: [
			{
				HydrateFallback: Splash,
				ErrorBoundary: Crashed,
				children: [
					{ index: true, loader: () => replace('/dashboard'), element: null },
					page('dashboard', async () => (await import('./pages/dashboard/DashboardPage')).DashboardPage),
					page('members', async () => (await import('./pages/members/MembersPage')).MembersPage),
					page('members/import', async () => (await import('./pages/import/ImportPage')).ImportPage),
					page('members/:memberId', async () => (await import('./pages/member/MemberPage')).MemberPage),
					page('departments', async () => (await import('./pages/departments/DepartmentsPage')).DepartmentsPage),
					page('rooms', async () => (await import('./pages/rooms/RoomsPage')).RoomsPage),
					page('rooms/:conversationId', async () => (await import('./pages/rooms/RoomPage')).RoomPage),
					page('audit', async () => (await import('./pages/audit/AuditPage')).AuditPage),
					page('integrations', async () => (await import('./pages/integrations/IntegrationsPage')).IntegrationsPage),
					page('organisation', async () => (await import('./pages/settings/OrganisationPage')).OrganisationPage),
					page('security', async () => (await import('./pages/settings/SecurityPage')).SecurityPage),
					{ path: '*', Component: NotFound }
				]
			}
		]
	}
]);
