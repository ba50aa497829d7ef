import { isEqual, pick } from 'es-toolkit';

/** The fields that a request really changes, as the audit log shows them. Null when it changes nothing. */
export function differenceOf<Fields extends object>(current: NoInfer<Required<Fields>>, wanted: Fields) {
	const changed = (Object.keys(wanted) as (keyof Fields)[]).filter(
		(field) => wanted[field] !== undefined && !isEqual(wanted[field], current[field])
	);
	if (changed.length === 0) return null;
	return { before: pick(current, changed) as Partial<Fields>, after: pick(wanted, changed) as Partial<Fields> };
}
