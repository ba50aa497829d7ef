import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: typeof en;
	}
}

/** The catalogues, one namespace per feature. They are bundled, so the instance is ready at once. */
export const i18n = createInstance();

// React and sealed messages both treat text as text, so HTML escaping would only garble names.
void i18n.init({ resources: { en }, lng: 'en', fallbackLng: 'en', defaultNS: 'common', initAsync: false, interpolation: { escapeValue: false } });
