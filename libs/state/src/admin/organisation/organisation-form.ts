import timeZones from '@vvo/tzdb/time-zones-names.json' with { type: 'json' };
import { uniq } from 'es-toolkit';
import type { Desk } from '../desk/desk';
import { defineForm } from '../desk/prompts';
import { t } from '../desk/words';

export function organisationForm(desk: Desk) {
	const { name, timeZone, welcomeText, allowedDomains } = desk.organisation;
	const zones = uniq(['UTC', ...timeZones, timeZone]).map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
	return defineForm({
		title: t('organisation.details'),
		submitLabel: t('save'),
		initial: { name, timeZone, welcomeText: welcomeText ?? '', allowedDomains: allowedDomains.join(', ') },
		fields: [
			{ name: 'name', kind: 'text', label: t('organisation.name') },
			{ name: 'timeZone', kind: 'choice', label: t('organisation.timeZone'), hint: t('organisation.timeZoneHint'), options: zones },
			{ name: 'welcomeText', kind: 'paragraph', label: t('organisation.welcomeText'), hint: t('organisation.welcomeTextHint') },
			{ name: 'allowedDomains', kind: 'text', label: t('organisation.allowedDomains'), hint: t('organisation.allowedDomainsHint') }
		],
		submit: (typed) =>
			desk.call('org.update', {
				...typed,
				welcomeText: typed.welcomeText.trim() || null,
				allowedDomains: typed.allowedDomains
					.split(/[\s,;]+/)
					.filter(Boolean)
					.map((domain) => domain.replace(/^@/, ''))
			})
	});
}
