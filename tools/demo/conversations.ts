import type { Person } from './company';
import { EVERYONE } from './company';

export interface Line {
	from: Person;
	text?: string;
	picture?: true;
	place?: { lat: number; lng: number };
	/** The position of the quoted line in its conversation. */
	replyTo?: number;
	reactions?: Record<string, Person[]>;
	pinned?: true;
}

/** The first of `members` opens the conversation. It is a direct one unless it has a name. */
export interface Script {
	name?: string;
	description?: string;
	members: [Person, ...Person[]];
	lines: Line[];
}

/** Oldest first. */
export const CONVERSATIONS: Script[] = [
	{
		name: 'Lunch ride',
		description: 'Thursdays at 12:30. Nobody gets dropped.',
		members: ['callum', 'amara', 'tomas', 'kwame', 'linh', 'oren'],
		lines: [
			{ from: 'callum', text: 'The canal path is open again. Meet at the lock?' },
			{ from: 'callum', place: { lat: 53.4745, lng: -2.2556 }, reactions: { '🚲': ['kwame', 'linh'] } },
			{ from: 'linh', text: "I'm in, if someone lends me a front light" }
		]
	},
	{
		members: ['ishita', 'amara'],
		lines: [
			{ from: 'ishita', text: 'The university wants 40 cargo bikes for its estates team. Can we deliver by the end of April?' },
			{ from: 'amara', text: '25 in April and the rest by mid May. Would they take two drops?' },
			{ from: 'ishita', text: 'They would. The signed order is on its way!', reactions: { '🎉': ['amara'] } }
		]
	},
	{
		members: ['yuki', 'tomas'],
		lines: [
			{ from: 'yuki', text: 'Is the test rig free tomorrow morning?' },
			{ from: 'tomas', text: 'From ten. The fork run ends overnight.', reactions: { '👍': ['yuki'] } }
		]
	},
	{
		name: 'Support desk',
		description: 'Customer cases that need another pair of eyes.',
		members: ['marta', 'linh', 'oren', 'farid', 'amara'],
		lines: [
			{ from: 'marta', text: 'Third report this week of the display dimming in the cold. All on firmware 2.3.' },
			{ from: 'linh', text: 'One more from a dealer in Leeds, same version.' },
			{
				from: 'oren',
				text: 'Found it: the light sensor reads low below 2 °C. The fix goes out in 2.3.1.',
				replyTo: 0,
				reactions: { '🙏': ['marta', 'linh'] }
			},
			{ from: 'marta', text: "Thanks. I'll write to all four today." }
		]
	},
	{
		name: 'Everyone',
		description: 'News for the whole company.',
		members: ['amara', ...EVERYONE.slice(1)],
		lines: [
			{
				from: 'amara',
				text: 'Bike number 10,000 left the workshop this morning. Thank you, all of you.',
				reactions: { '🎉': ['zoe', 'ishita', 'farid', 'yuki'], '❤️': ['marta'] }
			},
			{ from: 'henrik', text: 'The loading bay is closed on Friday for resurfacing. Please send deliveries to the side gate.', pinned: true },
			{ from: 'marta', text: 'Noor joins Support on Monday. Come and say hello!', reactions: { '👋': ['kwame', 'tomas'] } }
		]
	},
	{
		name: 'Spring launch',
		description: 'The Towpath 2 city bike, in shops on 14 March.',
		members: ['zoe', 'amara', 'tomas', 'yuki', 'kwame', 'ishita', 'farid'],
		lines: [
			{
				from: 'zoe',
				text: 'The paint samples are back. Moss green and chalk both passed the salt test.',
				reactions: { '👍': ['amara', 'kwame', 'ishita'] }
			},
			{ from: 'zoe', picture: true },
			{ from: 'ishita', text: 'Dealers keep asking about range. What can we print?' },
			{ from: 'farid', text: 'The frames cleared customs and reach us on Tuesday.' },
			{ from: 'yuki', text: '80 km in eco mode. We averaged 86 over twelve rides.', replyTo: 2, reactions: { '🔥': ['ishita'] } },
			{ from: 'kwame', text: '@Amara Nwosu could you sign off the box artwork by Thursday?' }
		]
	},
	{
		members: ['amara', 'tomas'],
		lines: [
			{ from: 'amara', text: 'Morning! How did the brake tests go?' },
			{ from: 'tomas', text: 'Better than we hoped: 4.1 m to stop in the wet, down from 4.8.', reactions: { '👏': ['amara'] } },
			{ from: 'tomas', text: 'The new pads cost 60p more per bike, though.' },
			{ from: 'amara', text: "Worth it. I'll tell the supplier today.", replyTo: 2 },
			{ from: 'tomas', text: 'Great. Have you got ten minutes after lunch to go through the report?' }
		]
	}
];
