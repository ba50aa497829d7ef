import type { EmailChangeDoc, Loaded, SettingsDoc } from '@bim/domain';
import { doc, setDoc } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { orgCollection } from '../database';
import { watchDocument } from '../listen';

const ownDocument = (link: DeviceLink, name: 'settings' | 'emailChanges') => doc(orgCollection(link, name), link.identity.memberId);

export const watchSettings = (link: DeviceLink, onChange: (settings: Loaded<SettingsDoc> | null) => void) =>
	watchDocument<SettingsDoc>(ownDocument(link, 'settings'), onChange);

/** Offline, this stays pending until the server has the settings. */
export const saveSettings = (link: DeviceLink, settings: SettingsDoc) => setDoc(ownDocument(link, 'settings'), settings);

export const watchEmailChange = (link: DeviceLink, onChange: (request: Loaded<EmailChangeDoc> | null) => void) =>
	watchDocument<EmailChangeDoc>(ownDocument(link, 'emailChanges'), onChange);
