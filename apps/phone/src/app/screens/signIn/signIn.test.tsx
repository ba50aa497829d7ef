import { notActive } from '@bim/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SignInScreen } from '.';
import { renderInFrame } from '../../../testing/render';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function enterEmail(email, session = {}) {
	await renderInFrame(<SignInScreen endedByServer={false} />, session);
	await type('Work e-mail', email);
	await press('Continue');
}

afterEach(() => jest.useRealTimers());

test('a bad address is named, and stays as it was typed', async () => {
	await enterEmail('maya@');

	expect(await screen.findByText('Enter a valid e-mail address.')).toBeVisible();
	expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('maya@');
});

test('the address is trimmed and case-blind, and a member who is not active is told so', async () => {
	const signIn = jest.fn().mockRejectedValue(notActive());
	await enterEmail(' Maya@Example.test ', { signIn });
	await type('Password', 'correct horse');
	await press('Sign in');

	expect(await screen.findByText('Your account is not active in this organisation.')).toBeVisible();
	expect(signIn).toHaveBeenCalledWith({ email: 'maya@example.test', password: 'correct horse' }, undefined);
	expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('an address in several organisations picks one without typing the password again', async () => {
	const signIn = jest.fn().mockResolvedValueOnce([
		{ id: 'acme', name: 'Acme' },
		{ id: 'globex', name: 'Globex' }
	]);
	await enterEmail('maya@example.test', { signIn });
	await type('Password', 'correct horse');
	await press('Sign in');
	await press('Globex');

	expect(signIn).toHaveBeenLastCalledWith({ email: 'maya@example.test', password: 'correct horse' }, 'globex');
});

test('a reset link can be sent again only after the countdown', async () => {
	jest.useFakeTimers();
	const requestPasswordReset = jest.fn(async () => {});
	await enterEmail('maya@example.test', { requestPasswordReset });
	await press('Forgot password, or first time here?');

	expect(await screen.findByText(/If maya@example.test belongs to a member/)).toBeVisible();
	expect(screen.getByRole('button', { name: 'Send the link again in 59 s' })).toBeDisabled();

	await act(() => jest.advanceTimersByTime(59_000));
	await act(() => jest.advanceTimersByTime(1000));
	await press('Send the link again');
	expect(requestPasswordReset.mock.calls).toEqual([['maya@example.test'], ['maya@example.test']]);
});
