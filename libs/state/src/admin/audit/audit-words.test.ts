import { AUDIT_ACTIONS } from '@bim/domain';
import { expect, test } from 'vitest';
import { auditActionLabel, auditFacts, auditSentence } from './audit-words';

const entryOf = (action, detail = {}) => ({ id: 'e1', actorId: 'ada', actorName: 'Ada', action, targetId: 'ben', targetName: 'Ben', at: 0, detail });

test('every audited action has a label and a sentence of its own, with no gap left unfilled', () => {
	const sentences = AUDIT_ACTIONS.map((action) => auditSentence(entryOf(action)));

	expect(sentences.filter((sentence) => !sentence.startsWith('Ada ') || /\{\{|undefined/.test(sentence))).toEqual([]);
	expect(new Set(sentences).size).toBe(AUDIT_ACTIONS.length);
	expect(new Set(AUDIT_ACTIONS.map(auditActionLabel)).size).toBe(AUDIT_ACTIONS.length);
});

test('a change names the fields that differ, and its details give both sides', () => {
	const before = { hidePushText: false, maxSignInDays: 30, requireAppLock: true };
	const entry = entryOf('policy.update', { before, after: { ...before, hidePushText: true, maxSignInDays: null } });

	expect(auditSentence(entry)).toBe('Ada saved the security policies: hidden push text to on, days a sign-in lasts to none');
	expect(auditFacts(entry).slice(0, 2)).toEqual([
		{ label: 'Hidden push text', value: 'off → on' },
		{ label: 'Days a sign-in lasts', value: '30 → none' }
	]);
});

test('a refused sign-in says why', () => {
	const entry = entryOf('signin.refused', { device: 'Pixel', reason: 'suspended' });
	expect(auditSentence(entry)).toBe('Ada was refused a sign-in from Pixel: they are suspended');
});

test.each(['{{target}}', '$t(empty)', '<b>$&</b>'])('the name %s stays text', (actorName) => {
	expect(auditSentence({ ...entryOf('member.remove'), actorName })).toBe(`${actorName} removed Ben`);
});

test('an action from a later release is still shown', () => {
	expect(auditSentence(entryOf('poll.close'))).toBe('Ada did poll.close');
});
