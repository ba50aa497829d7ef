import { NESTED_COLLECTIONS, ORG_COLLECTIONS } from '@bim/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { findKey, mapValues, omit } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { backend } from '../../../support/backend';
import { dumpBelow } from '../../../support/dump';
import { COLLECTION_ROWS } from './collection-rows';

const RULES = readFileSync('firestore.rules', 'utf8');
const { host, firestore: port } = backend.emulators;

export const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

export const isAllowed = (attempt) =>
	attempt.then(
		() => true,
		(error) => (error.code === 'permission-denied' ? false : Promise.reject(error))
	);

/** The path of the document that a collection's row aims at. */
export function targetOf(scene, name) {
	const parentName = findKey(NESTED_COLLECTIONS, (nested) => nested.includes(name)) ?? (ORG_COLLECTIONS.includes(name) && 'orgs');
	const own = `${name}/${COLLECTION_ROWS[name].id?.(scene) ?? scene.owner.memberId}`;
	return parentName ? `${targetOf(scene, parentName)}/${own}` : own;
}

/** Copies a scene into a project of its own, so that the coverage report counts these tests and no others. */
export async function openRulesProject(scene) {
	const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
	const environment = await initializeTestEnvironment({ projectId, firestore: { host, port, rules: RULES } });
	const server = new Firestore({ projectId });
	await Promise.all(Object.entries(await dumpBelow(scene.org.ref)).map(([path, data]) => server.doc(path).set(data)));
	setLogLevel('silent');

	const withClaims = ({ sub, ...claims }) => environment.authenticatedContext(sub, omit(claims, ['aud', 'iss'])).firestore();
	return {
		server,
		withClaims,
		clients: mapValues(scene.tokens, (token) => (token ? withClaims(claimsOf(token)) : environment.unauthenticatedContext().firestore())),
		close: () => Promise.all([environment.cleanup(), server.terminate()]),

		/** Every expression of the rules, with the values that it has had. */
		async expressions() {
			const { report } = await (await fetch(`http://${host}:${port}/emulator/v1/projects/${projectId}:ruleCoverage`)).json();
			const flatten = ({ sourcePosition: { line, currentOffset, endOffset }, values = [], children = [] }) => [
				{ source: `${line}: ${RULES.slice(currentOffset, endOffset + 1)}`, values: values.map(({ value }) => value) },
				...children.flatMap(flatten)
			];
			return report.flatMap(flatten);
		}
	};
}
