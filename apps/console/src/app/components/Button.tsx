import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import type { To } from 'react-router';
import { Link } from 'react-router';
import type { IconName } from './Icon';
import { Icon } from './Icon';

const SHAPE =
	'inline-flex min-h-10 items-center justify-center gap-2 rounded-md font-medium transition-colors active:opacity-80 disabled:opacity-50 pointer-coarse:min-h-11';

const LOOKS = {
	primary: 'bg-accent px-4 text-on-accent hover:bg-accent-hover',
	danger: 'bg-danger px-4 text-on-accent hover:brightness-90',
	outlined: 'border bg-card px-3.5 hover:bg-tint',
	outlinedDanger: 'border bg-card px-3.5 text-danger-ink hover:bg-tint',
	plain: 'px-2 text-accent-ink hover:underline'
};

export interface ButtonProps extends ComponentProps<'button'> {
	look?: keyof typeof LOOKS;
	icon?: IconName;
	isBusy?: boolean;
}

export function Button({ look = 'outlined', icon, isBusy, className, children, ...button }: ButtonProps) {
	const glyph = isBusy ? 'loading' : icon;
	return (
		<button type="button" aria-busy={isBusy} className={clsx(SHAPE, LOOKS[look], className)} {...button}>
			{glyph && <Icon name={glyph} />}
			{children}
		</button>
	);
}

export function LinkButton({ to, icon, children }: { to: To; icon: IconName; children: ReactNode }) {
	return (
		<Link to={to} className={clsx(SHAPE, LOOKS.outlined)}>
			<Icon name={icon} />
			{children}
		</Link>
	);
}

export function IconButton({ label, className, ...button }: ComponentProps<'button'> & { label: string }) {
	const look = 'min-w-10 shrink-0 text-secondary hover:bg-active hover:text-ink pointer-coarse:min-w-11';
	return <button type="button" aria-label={label} title={label} className={clsx(SHAPE, look, className)} {...button} />;
}
