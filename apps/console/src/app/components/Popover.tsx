import type { ReactNode } from 'react';
import { useId } from 'react';
import { IconButton } from './Button';

/** A button that opens a small panel under itself. The browser handles focus, Escape and clicks outside. */
export function Popover({ label, face, children }: { label: string; face: ReactNode; children: ReactNode }) {
	const id = useId();
	return (
		<>
			<IconButton label={label} popoverTarget={id}>
				{face}
			</IconButton>
			<div
				id={id}
				popover="auto"
				onClickCapture={({ currentTarget }) => currentTarget.hidePopover()}
				className="under-anchor max-w-72 min-w-52 rounded-lg border bg-card p-1.5 text-left text-ink shadow-lg"
			>
				{children}
			</div>
		</>
	);
}
