import { LIMITS } from '@bim/domain';
import type { PromptOption } from '@bim/state';
import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { useId } from 'react';
import { Icon } from './Icon';

type Described = Pick<ComponentProps<'input'>, 'id' | 'aria-describedby' | 'aria-invalid'>;

interface LabelledProps {
	label: string;
	hint?: string;
	error?: string;
	children: (control: Described) => ReactNode;
}

/** Puts a label above a control and its error or hint below, tied together for screen readers. */
export function Labelled({ label, hint, error, children }: LabelledProps) {
	const [id, noteId] = [useId(), useId()];
	const note = error ?? hint;
	return (
		<div className="flex min-w-0 flex-col gap-1.5">
			<label htmlFor={id} className="font-medium">
				{label}
			</label>
			{children({ id, 'aria-describedby': note && noteId, 'aria-invalid': Boolean(error) })}
			{note && (
				<p id={noteId} role={error && 'alert'} className={error ? 'text-danger-ink' : 'text-secondary'}>
					{note}
				</p>
			)}
		</div>
	);
}

const Chevron = () => <Icon name="unfold-more-horizontal" className="pointer-events-none absolute inset-y-0 right-2 my-auto text-secondary" />;

export function Select({ options, ...select }: ComponentProps<'select'> & { options: PromptOption[] }) {
	return (
		<div className="relative min-w-0">
			<select className="control appearance-none truncate pr-8" {...select}>
				{options.map(({ value, label }) => (
					<option key={value} value={value}>
						{label}
					</option>
				))}
			</select>
			<Chevron />
		</div>
	);
}

/** Looks like a select, for a choice too long for one. */
export function PickerButton(button: ComponentProps<'button'>) {
	return (
		<div className="relative min-w-0">
			<button type="button" aria-haspopup="dialog" className="control block truncate pr-8 text-left" {...button} />
			<Chevron />
		</div>
	);
}

export function SearchBox({ label, value, onChange }: { label: string; value: string; onChange: (text: string) => void }) {
	return (
		<div className="relative min-w-0">
			<Icon name="magnify" className="pointer-events-none absolute inset-y-0 left-3 my-auto text-secondary" />
			<input
				type="search"
				aria-label={label}
				placeholder={label}
				maxLength={LIMITS.searchLength}
				value={value}
				onChange={({ target }) => onChange(target.value)}
				className="control pl-9"
			/>
		</div>
	);
}

interface ToggleProps {
	label: string;
	isOn: boolean;
	onChange: (isOn: boolean) => void;
}

export function Checkbox({ label, isOn, onChange }: ToggleProps) {
	return (
		<label className="grid h-11 w-9 cursor-pointer place-items-center">
			<input
				type="checkbox"
				aria-label={label}
				checked={isOn}
				onChange={({ target }) => onChange(target.checked)}
				className="size-4 accent-accent"
			/>
		</label>
	);
}

export function Switch({ label, hint, isOn, onChange }: ToggleProps & { hint?: string }) {
	const [id, hintId] = [useId(), useId()];
	return (
		<div className="flex items-center justify-between gap-6">
			<div>
				<label htmlFor={id} className="font-medium">
					{label}
				</label>
				<p id={hintId} className="mt-0.5 text-secondary">
					{hint}
				</p>
			</div>
			<button
				type="button"
				id={id}
				role="switch"
				aria-checked={isOn}
				aria-describedby={hintId}
				onClick={() => onChange(!isOn)}
				className="h-11 shrink-0 rounded-md"
			>
				<span className={clsx('block w-11 rounded-full p-0.5 transition-colors', isOn ? 'bg-accent' : 'bg-field-line')}>
					<span className={clsx('block size-5 rounded-full bg-on-accent transition-transform', isOn && 'translate-x-5')} />
				</span>
			</button>
		</div>
	);
}

interface SegmentsProps<Value> {
	label: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({ label, options, value, onChange }: SegmentsProps<Value>) {
	return (
		<div role="group" aria-label={label} className="flex w-fit flex-wrap gap-1 rounded-lg border bg-card p-1">
			{options.map((option) => (
				<button
					key={option.value}
					type="button"
					aria-pressed={option.value === value}
					onClick={() => onChange(option.value)}
					className="min-h-8 rounded-md px-3 font-medium hover:bg-tint aria-pressed:bg-accent aria-pressed:text-on-accent pointer-coarse:min-h-11"
				>
					{option.label}
				</button>
			))}
		</div>
	);
}
