import type { AdminCommand } from '@bim/state';
import { useCommandRun } from '@bim/state';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Icon } from './Icon';
import { Popover } from './Popover';

interface CommandButtonProps {
	command: AdminCommand;
	isPrimary?: boolean;
	/** Tells a screen reader which row the button belongs to. */
	subject?: string;
}

export function CommandButton({ command, isPrimary, subject }: CommandButtonProps) {
	const { t } = useTranslation('admin');
	const { start, isBusy } = useCommandRun(command);
	const { label, icon, destructive } = command;
	const outline = destructive ? 'outlinedDanger' : 'outlined';
	return (
		<Button
			look={isPrimary ? 'primary' : outline}
			icon={icon}
			isBusy={isBusy}
			aria-label={subject && t('named', { label, name: subject })}
			onClick={start}
		>
			{label}
		</Button>
	);
}

export const CommandButtons = ({ commands }: { commands: AdminCommand[] }) =>
	commands.map((command) => <CommandButton key={command.icon} command={command} />);

export function CommandItem({ command }: { command: AdminCommand }) {
	const { start } = useCommandRun(command);
	return (
		<button
			type="button"
			onClick={start}
			className={clsx(
				'flex min-h-10 w-full items-center gap-2.5 rounded-md px-2.5 hover:bg-tint pointer-coarse:min-h-11',
				command.destructive && 'text-danger-ink'
			)}
		>
			<Icon name={command.icon} />
			{command.label}
		</button>
	);
}

export function CommandMenu({ subject, commands }: { subject: string; commands: AdminCommand[] }) {
	const { t } = useTranslation('admin');
	if (commands.length === 0) return null;
	return (
		<Popover label={t('actionsFor', { name: subject })} face={<Icon name="dots-horizontal" size={20} />}>
			{commands.map((command) => (
				<CommandItem key={command.icon} command={command} />
			))}
		</Popover>
	);
}
