import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface ModalProps {
	label: string;
	role?: 'alertdialog';
	className?: string;
	/** Asked for by Escape, or by a click outside. The modal stays until it is unmounted. */
	onClose: () => void;
	children: ReactNode;
}

// Closing it before it leaves the page is what gives the focus back to whatever opened it.
function keepOpen(dialog: HTMLDialogElement) {
	dialog.showModal();
	return () => dialog.close();
}

export function Modal({ label, role, className, onClose, children }: ModalProps) {
	return (
		<dialog
			ref={keepOpen}
			role={role}
			aria-label={label}
			onCancel={(event) => {
				event.preventDefault();
				onClose();
			}}
			// A browser lets a page refuse Escape only once in a row, and then closes the dialog by itself.
			onClose={({ currentTarget }) => currentTarget.showModal()}
			onMouseDown={({ target, currentTarget }) => target === currentTarget && onClose()}
			className={clsx('bg-card text-ink shadow-2xl backdrop:bg-black/50', className)}
		>
			{children}
		</dialog>
	);
}

export function Dialog({ children, ...modal }: ModalProps) {
	return (
		<Modal {...modal} className="m-auto w-120 rounded-lg border">
			<div className="flex flex-col gap-4 p-6">
				<h2 className="text-xl font-semibold wrap-anywhere">{modal.label}</h2>
				{children}
			</div>
		</Modal>
	);
}

export const DialogButtons = ({ children }: { children: ReactNode }) => <div className="mt-2 flex flex-wrap justify-end gap-2">{children}</div>;
