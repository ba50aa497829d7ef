import type { AdminCommand } from '@bim/state';
import { useCommandRun } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton, MenuGroup, MenuRow, useOverlay } from '../../../componentUI';
import { usePalette } from '../../../theme';

function CommandRow({ command }: { command: AdminCommand }) {
	const { start, isBusy } = useCommandRun(command);
	const spinner = <ActivityIndicator color={usePalette().muted} />;
	return <MenuRow icon={command.icon} title={command.label} destructive={command.destructive} trailing={isBusy && spinner} onPress={start} />;
}

export const CommandRows = ({ commands }: { commands: AdminCommand[] }) =>
	commands.map((command) => <CommandRow key={command.icon} command={command} />);

/** A screen's main command, for its header. */
export function CommandIcon({ command }: { command: AdminCommand }) {
	const { start } = useCommandRun(command);
	return <IconButton kind="filled" tone="accentText" icon={command.icon} label={command.label} onPress={start} />;
}

/** A command at the end of the row of its `subject`. */
export function RowCommand({ command, subject }: { command: AdminCommand; subject: string }) {
	const { t } = useTranslation('admin');
	const { start } = useCommandRun(command);
	return <IconButton icon={command.icon} tone="dangerText" label={t('named', { label: command.label, name: subject })} onPress={start} />;
}

/** Offers the commands for one thing in a sheet. */
export function useCommandSheet() {
	const { openSheet, closeSheet } = useOverlay();
	const closingFirst = (command: AdminCommand): AdminCommand => ({
		...command,
		run() {
			closeSheet();
			return command.run();
		}
	});
	return (title: string, commands: AdminCommand[]) =>
		openSheet(
			<MenuGroup title={title}>
				<CommandRows commands={commands.map(closingFirst)} />
			</MenuGroup>
		);
}
