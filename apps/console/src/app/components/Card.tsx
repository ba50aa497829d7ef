import type { Fact, Standing } from '@bim/state';
import type { ReactNode } from 'react';
import { Tag } from './Marks';

interface CardProps {
	title?: string;
	summary?: string;
	actions?: ReactNode;
	children?: ReactNode;
}

export function Card({ title, summary, actions, children }: CardProps) {
	return (
		<section aria-label={title} className="flex min-w-0 flex-col gap-4 rounded-lg border bg-card p-4 sm:p-6">
			{title && (
				<div className="flex flex-wrap items-start justify-between gap-x-6 gap-y-3">
					<div className="min-w-0 flex-1 basis-56">
						<h2 className="text-xl font-semibold wrap-anywhere">{title}</h2>
						{summary && <p className="mt-1 text-secondary">{summary}</p>}
					</div>
					{actions && <div className="flex flex-wrap gap-2">{actions}</div>}
				</div>
			)}
			{children}
		</section>
	);
}

export function Facts({ facts }: { facts: Fact[] }) {
	return (
		<dl className="grid grid-cols-[repeat(auto-fill,minmax(14rem,1fr))] gap-x-6 gap-y-4">
			{facts.map(({ label, value }) => (
				<div key={label + value}>
					<dt className="text-secondary">{label}</dt>
					<dd className="mt-0.5 font-medium wrap-anywhere">{value}</dd>
				</div>
			))}
		</dl>
	);
}

/** A short list inside a card, or the words for its being empty. */
export function Rows({ empty, children }: { empty: string; children: ReactNode[] }) {
	return children.length > 0 ? <ul className="divide-y border-t">{children}</ul> : <p className="text-secondary">{empty}</p>;
}

export function Row({ title, standing, detail, children }: { title: string; standing?: Standing; detail: string; children?: ReactNode }) {
	return (
		<li className="flex flex-wrap items-center gap-x-4 gap-y-2 py-3 last:pb-0">
			<div className="min-w-0 flex-1 basis-48 wrap-anywhere">
				<div className="flex items-center gap-2 font-medium">
					{title}
					{standing && <Tag {...standing} />}
				</div>
				<div className="mt-0.5 whitespace-pre-line text-secondary">{detail}</div>
			</div>
			{children}
		</li>
	);
}
