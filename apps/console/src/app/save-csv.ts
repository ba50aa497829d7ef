export function saveCsv(name: string, csv: string): void {
	const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
	Object.assign(document.createElement('a'), { href, download: name }).click();
	URL.revokeObjectURL(href);
}
