import { avatarFillOf, mark } from '@bim/look';
import type { AdminTone, Standing } from '@bim/state';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { Icon } from './Icon';

const TONES: Record<AdminTone, { ink: string; icon: IconName }> = {
	good: { ink: 'text-success-ink', icon: 'check-circle' },
	waiting: { ink: 'text-warning-ink', icon: 'information-outline' },
	bad: { ink: 'text-danger-ink', icon: 'alert-circle-outline' },
	neutral: { ink: 'text-secondary', icon: 'information-outline' }
};

export function Tag({ label, tone }: Standing) {
	return (
		<span
			className={clsx(
				'inline-flex items-center gap-1.5 rounded-full border border-current/30 px-2 py-0.5 text-xs font-medium whitespace-nowrap',
				TONES[tone].ink
			)}
		>
			<span className="size-1.5 rounded-full bg-current" />
			{label}
		</span>
	);
}

export function Notice({ tone, action, children }: { tone: AdminTone; action?: ReactNode; children: ReactNode }) {
	const { ink, icon } = TONES[tone];
	return (
		<div
			role={tone === 'bad' ? 'alert' : 'status'}
			className={clsx('flex items-center gap-3 rounded-lg border border-current/30 bg-current/8 px-4 py-3', ink)}
		>
			<Icon name={icon} size={20} />
			<div className="min-w-0 flex-1 wrap-anywhere text-ink">{children}</div>
			{action && <div className="text-ink">{action}</div>}
		</div>
	);
}

export function Avatar({ name }: { name: string }) {
	const [initial] = name;
	return (
		<span
			aria-hidden
			className="grid size-9 shrink-0 place-items-center rounded-full font-semibold text-white uppercase"
			style={{ backgroundColor: avatarFillOf(name) }}
		>
			{initial}
		</span>
	);
}

export function Logo({ size }: { size: number }) {
	return (
		<svg aria-hidden viewBox={`0 0 ${mark.size} ${mark.size}`} width={size} height={size} className="shrink-0 fill-accent">
			<path d={mark.path} fillRule="evenodd" />
		</svg>
	);
}
