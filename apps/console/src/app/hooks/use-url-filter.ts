import { useSearchParams } from 'react-router';

interface FieldSchema {
	safeParse: (value: unknown) => { success: boolean };
}

/** A filter kept in the address, so that it can be bookmarked and shared. What the action's schema would refuse is ignored. */
export function useUrlFilter<Filter extends object>(shape: Record<keyof Filter, FieldSchema>) {
	const [params, setParams] = useSearchParams();
	const entries = Object.entries<FieldSchema>(shape).flatMap(([name, schema]) => {
		const value = params.get(name);
		return value && schema.safeParse(value).success ? [[name, value] as const] : [];
	});

	/** An empty value lifts that part of the filter. */
	function change(changes: Partial<Record<keyof Filter, string>>) {
		const changed = new URLSearchParams(params);
		for (const [name, value] of Object.entries<string | undefined>(changes)) {
			if (value) changed.set(name, value);
			else changed.delete(name);
		}
		setParams(changed, { replace: true });
	}

	return { filter: Object.fromEntries(entries) as Filter, change, clear: entries.length > 0 ? () => setParams({}) : undefined };
}
