import { useAdminPrompts } from '@bim/state';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AdminScreenProps } from '../routes';
import { FormPage } from './FormPage';
import { PickerPage } from './PickerPage';

/** Lives as long as its prompt: an answer takes the screen away, and going back dismisses the prompt. */
export function PromptScreen({ route, navigation }: AdminScreenProps<'prompt'>) {
	const waiting = useAdminPrompts().find(({ id }) => id === route.params.promptId);
	// Kept, so that the screen is not blank while it slides away.
	const [prompt] = useState(waiting);

	useEffect(() => prompt?.dismiss, [prompt]);
	useEffect(() => {
		// Naming the stack makes it drop this very screen, even from under another.
		if (!waiting) navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
	}, [waiting, navigation]);

	if (prompt?.kind === 'form') return <FormPage form={prompt.form} onDone={prompt.answer} />;
	return prompt?.kind === 'picker' && <PickerPage prompt={prompt} />;
}
