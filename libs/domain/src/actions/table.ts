import type * as z from 'zod';
import { auditActions } from './audit';
import { dashboardActions } from './dashboard';
import type { ActionDefinition } from './define';
import { departmentActions } from './departments';
import { deviceActions } from './devices';
import { importActions } from './imports';
import { integrationActions } from './integrations';
import { jobActions } from './jobs';
import { mediaActions } from './media';
import { memberActions } from './members';
import { messageActions } from './messages';
import { notificationActions } from './notifications';
import { organisationActions } from './organisation';
import { roomActions } from './rooms';
import { securityActions } from './security';

/** The whole API. The router, the client's types, the access tests and the API reference all derive from it. */
export const ACTIONS = {
	...deviceActions,
	...messageActions,
	...roomActions,
	...mediaActions,
	...notificationActions,
	...memberActions,
	...departmentActions,
	...importActions,
	...jobActions,
	...organisationActions,
	...securityActions,
	...auditActions,
	...dashboardActions,
	...integrationActions
};

type Actions = typeof ACTIONS;

export type ActionName = keyof Actions;
export type ReadingActionName = { [Name in ActionName]: Actions[Name] extends { reads: true } ? Name : never }[ActionName];
/** What a caller passes. */
export type ActionInput<Name extends ActionName> = z.input<Actions[Name]['input']>;
/** What a handler receives: checked, trimmed and with defaults filled in. */
export type CheckedInput<Name extends ActionName> = z.output<Actions[Name]['input']>;
export type ActionOutput<Name extends ActionName> = z.output<Actions[Name]['output']>;

export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
export const definitionOf = (name: ActionName): ActionDefinition => ACTIONS[name];
