import type { TextStorage } from '@bim/client';
import { connect } from '@bim/client';
import { createConsoleSession } from '@bim/state';
import { i18n } from '@bim/text';
import { backendConfig } from './backend';

const storage: TextStorage = {
	getItem: (name) => Promise.resolve(localStorage.getItem(name)),
	setItem: (name, value) => Promise.resolve(localStorage.setItem(name, value)),
	removeItem: (name) => Promise.resolve(localStorage.removeItem(name))
};

export const session = createConsoleSession({ connection: connect(backendConfig), deviceName: i18n.t('console.name', { ns: 'admin' }), storage });
