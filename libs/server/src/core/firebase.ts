import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export const isEmulated = () => Boolean(process.env.FIRESTORE_EMULATOR_HOST);

// Under the emulators, naming a service account keeps the SDK from asking Google's metadata server for one.
export const firebaseApp = once(() =>
	initializeApp({ projectId: process.env.GCLOUD_PROJECT, ...(isEmulated() && { serviceAccountId: 'emulator@example.test' }) })
);
export const firestore = once(() => getFirestore(firebaseApp()));
export const auth = once(() => getAuth(firebaseApp()));
