import type { Failure } from '@bim/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Notice } from './Marks';

export function Loading() {
	const { t } = useTranslation();
	return (
		<div role="progressbar" aria-label={t('loading')} className="grid place-items-center py-16 text-secondary">
			<Icon name="loading" size={28} />
		</div>
	);
}

export function Empty({ icon, title, message, children }: { icon: IconName; title: string; message: string; children?: ReactNode }) {
	return (
		<div className="mx-auto flex max-w-md flex-col items-center gap-2 px-4 py-12 text-center">
			<span className="mb-2 grid size-14 place-items-center rounded-full bg-active text-accent-ink">
				<Icon name={icon} size={28} />
			</span>
			<h2 className="text-base font-semibold">{title}</h2>
			<p className="mb-2 wrap-anywhere text-secondary">{message}</p>
			{children}
		</div>
	);
}

export interface Reading {
	failure?: Failure;
	refetch: () => unknown;
}

/** Draws a value once it has arrived. A failure shows above whatever arrived before it. */
export function Awaited<Value>({ value, reading, children }: { value: Value | undefined; reading: Reading; children: (value: Value) => ReactNode }) {
	const { t } = useTranslation();
	const { failure, refetch } = reading;
	return (
		<>
			{failure && (
				<Notice tone="bad" action={<Button onClick={() => refetch()}>{t('retry')}</Button>}>
					{failure.message}
				</Notice>
			)}
			{value === undefined ? !failure && <Loading /> : children(value)}
		</>
	);
}
