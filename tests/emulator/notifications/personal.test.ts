import { wallClock } from '@bim/domain';
import { chooseQuietHours, moodChosen, moodSkipped, selectCheckedInAt, selectIsMoodDue, selectSettings, settingsChosen } from '@bim/state';
import { expect, test } from 'vitest';
import { openMessenger } from '../../support/messenger';
import { newOrganisation, sendText } from '../../support/people';
import { twoColleagues } from '../messaging/scenes';

function allowingNotifier() {
	const shown = [];
	return {
		shown,
		permission: async () => 'granted',
		show: async ({ body }) => void shown.push(body),
		dismissAll: async () => void shown.splice(0)
	};
}

test("a setting chosen offline outlasts a restart, and joins another device's change", async () => {
	const { admin } = await newOrganisation();
	const phone = await openMessenger(admin, { timeZone: () => 'Asia/Tokyo' });
	const laptop = await openMessenger(admin);
	await phone.sees(selectCheckedInAt).not.toBeNull();

	await phone.goOffline();
	phone.dispatch(chooseQuietHours('22:00', '07:00'));
	await phone.restart();
	expect(phone.select(selectSettings)).toMatchObject({ quietStart: '22:00' });
	laptop.dispatch(settingsChosen({ notifyMode: 'mentionsDirect' }));
	await laptop.sees((state) => state.settings.unsaved).toBeNull();
	phone.goOnline();

	const joined = { notifyMode: 'mentionsDirect', quietStart: '22:00', quietEnd: '07:00', timeZone: 'Asia/Tokyo', sendReceipts: true };
	await laptop.sees(selectSettings).toEqual(joined);
	await phone.sees(selectSettings).toEqual(joined);
});

test("the check-in is dated in the organisation's zone, waits offline, and is asked once across devices", async () => {
	const { org, admin } = await newOrganisation();
	// Whichever of the two is on another date than UTC just now, and more than a few minutes from its own midnight.
	const timeZone = wallClock(Date.now(), 'UTC').time < '10:30' ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati';
	await org.ref.update({ timeZone });
	const [phone, laptop, tablet] = [await openMessenger(admin), await openMessenger(admin), await openMessenger(admin)];
	for (const device of [phone, laptop, tablet]) await device.sees(selectIsMoodDue).toBe(true);

	tablet.dispatch(moodSkipped());
	await tablet.restart();
	expect(tablet.select(selectIsMoodDue)).toBe(false);

	await phone.goOffline();
	phone.dispatch(moodChosen(2));
	await phone.restart();
	expect(phone.select(selectIsMoodDue)).toBe(false);
	phone.goOnline();

	await laptop.sees(selectIsMoodDue).toBe(false);
	const entries = (await org.collection('moods').get()).docs.map((entry) => entry.data());
	expect(entries).toEqual([{ memberId: admin.memberId, date: wallClock(Date.now(), timeZone).date, score: 2 }]);
});

test('a phone that is signed out from another device is wiped, and nothing more reaches it', async () => {
	const { org, ada, ben, directId } = await twoColleagues();
	const phone = await openMessenger(ben, { deviceName: 'Lost phone', notifier: allowingNotifier() });
	const laptop = await openMessenger(ben, { notifier: allowingNotifier() });
	const leases = async () => Object.keys((await org.collection('presence').doc(ben.memberId).get()).get('leases') ?? {});
	await expect.poll(async () => (await org.devices.get()).docs.filter((device) => device.get('pushToken'))).toHaveLength(2);
	await expect.poll(leases).toHaveLength(2);
	for (const { platform } of [phone, laptop]) platform.foreground.set(false);
	await expect.poll(leases).toHaveLength(0);

	await sendText(ada, directId, 'Before');
	for (const { platform } of [phone, laptop]) await expect.poll(() => platform.notifier.shown).toEqual(['Ada Okafor: Before']);

	const { items } = await ben.call('device.list', {});
	await ben.call('device.revoke', { deviceId: items.find(({ name }) => name === 'Lost phone').id });
	await sendText(ada, directId, 'After');

	await expect.poll(() => laptop.platform.notifier.shown).toEqual(['Ada Okafor: Before', 'Ada Okafor: After']);
	await expect.poll(phone.session.getState).toEqual({ status: 'signedOut', endedByServer: true });
	const { notifier, settingsStorage, cacheStorage } = phone.platform;
	expect([...notifier.shown, ...settingsStorage.entries, ...cacheStorage.entries]).toEqual([]);
});
