/** The address in a cell, and any name before it. Mail programs give "Name <address>", and spreadsheets' links "mailto:address". */
export function mailboxIn(cell: string): { name: string; email: string } {
	const [, name = '', address = cell] = /^([^<>]*)<([^<>]+)>$/.exec(cell) ?? [];
	return { name: name.trim().replace(/^"(.*)"$/, '$1'), email: address.toLowerCase().replace(/^mailto:/, '') };
}
