import { moodEntryId, wallClock } from '@bim/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addColleague, newEmail, newOrganisation, sendText } from '../../support/people';

it('starts at nothing, counts a retried send once, and still counts it after its deletion', async () => {
	const { org, admin } = await newOrganisation();
	const figures = () => admin.call('dashboard.get', { days: 7 });
	expect(await figures()).toMatchObject({ users: 1, messages: 0, media: 0, activeRooms: 0, mood: null });

	const [ben, cleo] = [await addColleague(admin, 'Ben Ito'), await addColleague(admin, 'Cleo Marsh')];
	await admin.call('member.add', { email: newEmail(), displayName: 'Still Invited', role: 'member' });
	await admin.call('room.create', { name: 'Quiet', memberIds: [] });
	const room = await admin.call('room.create', { name: 'Busy', memberIds: [ben.memberId] });
	const id = randomUUID();
	await sendText(ben, room.id, 'on my way', { id });
	await sendText(ben, room.id, 'on my way', { id });
	await ben.call('message.delete', { conversationId: room.id, messageId: id });
	const { date } = wallClock(Date.now(), 'UTC');
	for (const [{ memberId }, score] of [
		[admin, 5],
		[ben, 4],
		[cleo, 4]
	]) {
		await org.collection('moods').doc(moodEntryId(memberId, date)).create({ memberId, date, score });
	}
	await admin.call('member.suspend', { memberId: cleo.memberId });

	await expect.poll(figures).toMatchObject({ users: 2, messages: 1, media: 0, activeRooms: 1, mood: 4.3 });
	expect((await figures()).daily).toHaveLength(7);
});
