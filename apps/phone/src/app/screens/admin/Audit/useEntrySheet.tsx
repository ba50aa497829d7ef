import type { AuditEntryView } from '@bim/domain';
import { auditFacts, auditSentence } from '@bim/state';
import { MenuGroup, useOverlay } from '../../../componentUI';
import { FactRows } from '../parts/Details';

export function useEntrySheet() {
	const { openSheet } = useOverlay();
	return (entry: AuditEntryView) =>
		openSheet(
			<MenuGroup title={auditSentence(entry)}>
				<FactRows facts={auditFacts(entry)} />
			</MenuGroup>
		);
}
