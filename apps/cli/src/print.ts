export const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2));

export function printTable(header: string[], rows: string[][]): void {
	// A cell can come from someone else's file, whose control characters must not reach the terminal.
	const lines = [header, ...rows].map((cells) => cells.map((cell) => cell.replace(/\p{Cc}/gu, '\ufffd')));
	const widths = header.map((_, column) => lines.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0));
	const padded = lines.map((cells) => cells.map((cell, column) => cell.padEnd(Math.min(widths[column] ?? 0, 60))).join('  '));
	console.log(padded.map((line) => line.trimEnd()).join('\n'));
}
