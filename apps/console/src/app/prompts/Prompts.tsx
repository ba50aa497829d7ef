import type { AdminPrompt } from '@bim/state';
import { useAdminPrompts } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog, DialogButtons } from '../components/Modal';
import { FormDialog } from './FormDialog';
import { PickerDialog } from './PickerDialog';

function QuestionDialog({ prompt: { question, answer, dismiss } }: { prompt: AdminPrompt<'question'> }) {
	const { t } = useTranslation();
	return (
		<Dialog role="alertdialog" label={question.title} onClose={dismiss}>
			<p className="whitespace-pre-line wrap-anywhere">{question.message}</p>
			<DialogButtons>
				<Button onClick={dismiss}>{t(question.answers.length > 0 ? 'cancel' : 'close')}</Button>
				{question.answers.map(({ value, label, destructive }) => (
					<Button key={value} look={destructive ? 'danger' : 'primary'} onClick={() => answer(value)}>
						{label}
					</Button>
				))}
			</DialogButtons>
		</Dialog>
	);
}

/** Every prompt that waits for an answer, each a dialog over the one before. */
export function Prompts() {
	return useAdminPrompts().map((prompt) => {
		if (prompt.kind === 'form') return <FormDialog key={prompt.id} prompt={prompt} />;
		if (prompt.kind === 'picker') return <PickerDialog key={prompt.id} prompt={prompt} />;
		return <QuestionDialog key={prompt.id} prompt={prompt} />;
	});
}
