import type { ActionOutput } from '@bim/domain';
import { i18n } from '@bim/text';
import { useState } from 'react';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import type { Standing } from '../desk/display';

const t = i18n.getFixedT(null, 'audit');

interface Verdict extends Standing {
	/** Given only by a log that is whole. */
	checkpoint?: string | null;
}

async function verifyLog(desk: Desk, checkpoint: string | undefined, onProgress: (progress: Verdict) => void): Promise<Verdict> {
	let count = 0;
	let cursor: string | undefined;
	for (;;) {
		onProgress({ tone: 'waiting', label: t('verify.progress', { count }) });
		const stretch: ActionOutput<'audit.verify'> = await desk.call('audit.verify', { checkpoint, cursor });
		const { fault, next } = stretch;
		count += stretch.checked;
		if (fault) return { tone: 'bad', label: t(`verify.fault.${fault.kind}`, { entry: fault.entryId ?? t('verify.unnamedEntry') }) };
		if (!next)
			return { tone: 'good', label: t(checkpoint ? 'verify.wholeToCheckpoint' : 'verify.whole', { count }), checkpoint: stretch.checkpoint };
		cursor = next;
	}
}

export function useVerification() {
	const desk = useDesk();
	const [verdict, setVerdict] = useState<Verdict>();

	async function verify(checkpoint?: string) {
		try {
			setVerdict(await verifyLog(desk, checkpoint, setVerdict));
		} catch (error) {
			setVerdict(undefined);
			throw error;
		}
	}

	const commands = [
		commandOf(desk, { label: t('verify.label'), icon: 'shield-lock-outline' }, verify),
		commandOf(desk, { label: t('verify.withCheckpoint'), icon: 'history' }, () =>
			desk.fill({
				title: t('verify.withCheckpoint'),
				intro: t('verify.checkpointIntro'),
				submitLabel: t('verify.label'),
				initial: { checkpoint: '' },
				fields: [{ name: 'checkpoint', kind: 'text', label: t('verify.checkpoint') }],
				submit: ({ checkpoint }) => verify(checkpoint.trim())
			})
		)
	];
	return { verdict, commands, clear: () => setVerdict(undefined) };
}
