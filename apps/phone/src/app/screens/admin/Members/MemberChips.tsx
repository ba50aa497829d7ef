import type { MemberFilter } from '@bim/state';
import { memberFacets, useDesk } from '@bim/state';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../componentUI';
import { ChipBar } from '../parts/Lists';

export function MemberChips({ filter, onChange }: { filter: MemberFilter; onChange: (filter: MemberFilter) => void }) {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const sorts = [
		{ value: '', label: t('members.sort.name') },
		{ value: 'email', label: t('members.sort.email') },
		{ value: 'createdAt', label: t('members.sort.createdAt') }
	];
	const facets = [...memberFacets(desk), { name: 'sort', label: t('members.sort.label'), options: sorts } as const];

	return (
		<ChipBar>
			{facets.map(({ name, label, options }) => (
				<Chip
					key={name}
					label={options.find(({ value }) => value === filter[name])?.label ?? label}
					selected={Boolean(filter[name])}
					icon="chevron-down"
					onPress={() =>
						void desk
							.pick({ title: label, options, current: filter[name] ?? '' })
							.then(([{ value }]) => onChange({ ...filter, [name]: value || undefined }), noop)
					}
				/>
			))}
		</ChipBar>
	);
}
