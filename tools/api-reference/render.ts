import type { Access, ActionName } from '@bim/domain';
import { ACTION_NAMES, definitionOf, REFUSAL_STATUS } from '@bim/domain';
import { groupBy } from 'es-toolkit';
import { shapeOf } from './shape';

const CALLERS: Record<Access, string> = {
	password: 'a fresh password sign-in',
	member: 'any active member',
	participant: "the conversation's participants",
	owner: 'the owner',
	ownerOrAdmin: 'the owner or an admin',
	admin: 'admins'
};

const reasonsByStatus = groupBy(Object.entries(REFUSAL_STATUS), ([, status]) => status);

const INTRODUCTION = `# API reference

<!-- Generated from libs/domain/src/actions by \`npm run docs:api\`. -->

Both apps use one Firebase callable, \`api\`, which takes \`{ action, input }\`. Sign in with a password, call \`device.enrol\`, and sign in with the custom token that it gives. Every other action needs the ID token of that second sign-in. For API keys and webhooks, see [integrations](integrations.md).

\`\`\`sh
curl https://REGION-PROJECT.cloudfunctions.net/api \\
  -H "Authorization: Bearer $ID_TOKEN" -H 'Content-Type: application/json' \\
  -d '{"data": {"action": "dashboard.get", "input": {"days": 7}}}'
\`\`\`

The answer is \`{ result }\`. A refusal is \`{ error: { details: { reason, field, message } } }\`, where \`field\` names the input at fault. Times are milliseconds since 1970, UTC.

| HTTP status | Reasons |
|---|---|
${Object.entries(reasonsByStatus)
	.map(([status, entries]) => `| ${status} | ${entries.map(([reason]) => `\`${reason}\``).join(', ')} |`)
	.join('\n')}`;

function renderAction(name: ActionName): string {
	const { summary, access, reads, recentPassword, input, output } = definitionOf(name);
	const notes = [`Who: ${CALLERS[access]}.`, reads && 'Changes nothing.', recentPassword && 'Needs a recent password.'];
	const shapes = `\`\`\`text\ninput  ${shapeOf(input, 'input')}\nresult ${shapeOf(output, 'output')}\n\`\`\``;
	return [`### ${name}`, [summary, ...notes].filter(Boolean).join(' '), shapes].join('\n\n');
}

export function renderApiReference(): string {
	const subjects = Object.entries(groupBy(ACTION_NAMES, (name) => name.slice(0, name.indexOf('.'))));
	const contents = subjects.map(([subject]) => `[${subject}](#${subject})`).join(' · ');
	return [INTRODUCTION, contents, ...subjects.flatMap(([subject, names]) => [`## ${subject}`, ...names.map(renderAction)])].join('\n\n');
}
