import type { MoodEntryDoc } from '@bim/domain';
import { moodEntryId } from '@bim/domain';
import { doc, setDoc } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { orgCollection } from '../database';
import { watchDocument } from '../listen';

const ownEntry = (link: DeviceLink, date: string) => doc(orgCollection(link, 'moods'), moodEntryId(link.identity.memberId, date));

export const watchMoodAnswer = (link: DeviceLink, date: string, onChange: (hasAnswered: boolean) => void) =>
	watchDocument(ownEntry(link, date), (entry) => onChange(entry !== null));

export const saveMood = (link: DeviceLink, date: string, score: number) =>
	setDoc(ownEntry(link, date), { memberId: link.identity.memberId, date, score } satisfies MoodEntryDoc);
