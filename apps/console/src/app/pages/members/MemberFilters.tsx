import { memberFacets, SEARCH_PAUSE_MS, useDesk } from '@bim/state';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { SearchBox, Select } from '../../components/Controls';
import { useMemberFilter } from './use-member-filter';

export function MemberFilters() {
	const { t } = useTranslation('admin');
	const desk = useDesk();
	const { filter, change } = useMemberFilter();
	const { search = '' } = filter;

	// What is typed runs ahead of the address, until the address has caught up with it.
	const [typed, setTyped] = useState<string>();
	if (typed === search) setTyped(undefined);
	const searchSoon = useDebouncedCallback((text: string) => change({ search: text }), SEARCH_PAUSE_MS);
	useEffect(() => searchSoon.cancel, [searchSoon]);

	function type(text: string) {
		setTyped(text);
		searchSoon(text);
	}

	// A search that reached the address after a click on a member would call off the way to their page.
	return (
		<div role="search" onBlur={searchSoon.flush} className="grid gap-2 sm:grid-cols-2 xl:grid-cols-[2fr_1fr_1fr_1fr]">
			<SearchBox label={t('members.search')} value={typed ?? search} onChange={type} />
			{memberFacets(desk).map(({ name, label, options }) => (
				<Select
					key={name}
					aria-label={label}
					options={options}
					value={filter[name] ?? ''}
					onChange={({ target }) => change({ [name]: target.value })}
				/>
			))}
		</div>
	);
}
