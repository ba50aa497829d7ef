import { firestore } from '@bim/server';
import { backend } from './backend';

/** Every document at or below a reference, whatever its collection is called: only the REST API can ask for that. */
export async function dumpBelow(ref) {
	const root = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
	const { host, firestore: port } = backend.emulators;
	const response = await fetch(`http://${host}:${port}/v1/${root}/${ref.path}:runQuery`, {
		method: 'POST',
		headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
		body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }], select: { fields: [{ fieldPath: '__name__' }] } } })
	});
	const names = (await response.json()).flatMap(({ document }) => document?.name ?? []);
	const paths = new Set([ref.path, ...names.map((name) => name.slice(root.length + 1))]);
	const snapshots = await firestore().getAll(...[...paths].map((path) => firestore().doc(path)));
	return Object.fromEntries(snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

export const collectionOf = (path) => path.split('/').at(-2);
