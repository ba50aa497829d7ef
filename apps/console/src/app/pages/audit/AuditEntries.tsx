import type { AuditEntryView } from '@bim/domain';
import { auditFacts, auditSentence, useDesk } from '@bim/state';
import { Facts } from '../../components/Card';
import { Icon } from '../../components/Icon';

export function AuditEntries({ entries, isStale }: { entries: AuditEntryView[]; isStale?: boolean }) {
	const { timeOf } = useDesk();
	return (
		<ul aria-busy={isStale} className="border-t transition-opacity aria-busy:opacity-60">
			{entries.map((entry) => (
				<li key={entry.id} className="border-b">
					<details className="group open:bg-tint">
						<summary className="flex items-center gap-3 px-2 py-3 hover:bg-tint sm:px-4">
							<span className="flex min-w-0 flex-1 gap-x-6 max-md:flex-col-reverse">
								<span className="shrink-0 text-secondary tabular-nums md:w-36">{timeOf(entry.at)}</span>
								<span className="wrap-anywhere">{auditSentence(entry)}</span>
							</span>
							<code className="text-xs text-secondary max-xl:hidden">{entry.action}</code>
							<Icon name="chevron-right" className="text-secondary transition-transform group-open:rotate-90" />
						</summary>
						<div className="px-2 pt-1 pb-4 sm:px-4 md:pl-46">
							<Facts facts={auditFacts(entry)} />
						</div>
					</details>
				</li>
			))}
		</ul>
	);
}
