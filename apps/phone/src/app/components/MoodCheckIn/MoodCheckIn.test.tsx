import { fireEvent, screen } from '@testing-library/react-native';
import { MoodCheckIn } from '.';
import { renderScreen } from '../../../testing/render';

jest.useFakeTimers();

const [YESTERDAY, TODAY] = ['2027-03-01', '2027-03-02'];
const question = () => screen.queryByText('How are you feeling today?');

test.each([
	['Low, 2 of 5', { date: TODAY, score: 2 }],
	['Skip', null]
])('a new day asks again, and "%s" settles it', async (name, unsent) => {
	const { store } = await renderScreen(<MoodCheckIn />, { state: { mood: { today: TODAY, unansweredOn: TODAY, settledOn: YESTERDAY } } });
	expect(screen.getAllByRole('button', { name: /of 5$/ })).toHaveLength(5);
	await fireEvent.press(screen.getByRole('button', { name }));

	expect(question()).toBeNull();
	expect(store.getState().mood.unsent).toEqual(unsent);
});

test('nothing is asked until the server says that today has no answer', async () => {
	await renderScreen(<MoodCheckIn />, { state: { mood: { today: TODAY, unansweredOn: YESTERDAY } } });
	expect(question()).toBeNull();
});
