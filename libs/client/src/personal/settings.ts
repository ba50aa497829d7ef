import type { EmailChangeDoc, Loaded, SettingsDoc } from '@bim/domain';
import { DEFAULT_SETTINGS } from '@bim/domain';
import { doc, runTransaction, updateDoc } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf, orgCollection } from '../database';
import { watchDocument } from '../listen';

const ownDocument = (link: DeviceLink, name: 'settings' | 'emailChanges') => doc(orgCollection(link, name), link.identity.memberId);

export const watchSettings = (link: DeviceLink, onChange: (settings: Loaded<SettingsDoc> | null) => void) =>
	watchDocument<SettingsDoc>(ownDocument(link, 'settings'), onChange);

/** Writes only what changed, so that a device that was offline undoes nothing chosen elsewhere. It stays pending until the server answers. */
export const saveSettings = (link: DeviceLink, changes: Partial<SettingsDoc>) => updateDoc(ownDocument(link, 'settings'), changes);

/** Stores the defaults, unless another device has got there first. */
export const createSettings = (link: DeviceLink) =>
	runTransaction(databaseOf(link), async (transaction) => {
		const stored = await transaction.get(ownDocument(link, 'settings'));
		if (!stored.exists()) transaction.set(ownDocument(link, 'settings'), DEFAULT_SETTINGS);
	});

export const watchEmailChange = (link: DeviceLink, onChange: (request: Loaded<EmailChangeDoc> | null) => void) =>
	watchDocument<EmailChangeDoc>(ownDocument(link, 'emailChanges'), onChange);
