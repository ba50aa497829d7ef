import type { AdminPrompt } from '@bim/state';
import { useAdminPrompts } from '@bim/state';
import type { NavigationAction } from '@react-navigation/native';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '../../../componentUI';

interface Navigator {
	dispatch: (action: NavigationAction) => void;
}

function Question({ prompt: { question, answer, dismiss } }: { prompt: AdminPrompt<'question'> }) {
	const { t } = useTranslation();
	return (
		<Dialog title={question.title} onClose={dismiss}>
			<Text centered>{question.message}</Text>
			{question.answers.map(({ value, label, destructive }) => (
				<Button key={value} kind={destructive ? 'danger' : 'primary'} label={label} onPress={() => answer(value)} />
			))}
			<Button kind="secondary" label={t(question.answers.length > 0 ? 'cancel' : 'close')} onPress={dismiss} />
		</Dialog>
	);
}

function PushedPrompt({ promptId, navigation }: { promptId: string; navigation: Navigator }) {
	const push = useEffectEvent(() => navigation.dispatch(StackActions.push('prompt', { promptId })));
	useEffect(() => push(), []);
	return null;
}

/** Shows the prompts that wait for an answer: a question as a dialog, a form or picker as a screen on the stack. */
export function PromptLayout({ navigation, children }: { navigation: Navigator; children: ReactNode }) {
	const prompts = useAdminPrompts();
	return (
		<>
			{children}
			{prompts.map((prompt) =>
				prompt.kind === 'question' ? (
					<Question key={prompt.id} prompt={prompt} />
				) : (
					<PushedPrompt key={prompt.id} promptId={prompt.id} navigation={navigation} />
				)
			)}
		</>
	);
}
