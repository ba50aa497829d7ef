// What the Cloud Functions serve.
export { isEmulated } from './core/firebase';
export { logFailure } from './core/log';
export { Org } from './core/org';
export { POST_STATUS, postToRoom } from './integrations/posting/post-to-room';
export { LONGEST_FUNCTION_MS } from './jobs/runner';
export { MASTER_SECRET_NAME } from './keys/master-secret';
export { runMediaRequest } from './media/endpoint';
export { runAction } from './router';
export { auditEntryCreated, jobCreated, messageCreated, moodEntryCreated, sweep } from './triggers';

// What the operator does with `bim`. None of it asks who is calling.
export { verifyAudit } from './audit/verify';
export { allOrgs } from './core/org';
export { freshKeyring } from './keys/keyring';
export { masterKeys, newMasterSecret } from './keys/master-secret';
export { nullIfUnverified } from './keys/unverified';
export { readMedia } from './media/download';
export { findMemberId } from './members/addresses';
export { forceEmailChange } from './members/change-email';
export { sendInvitation } from './members/invite';
export { createOrganisation } from './organisation/create-organisation';
export { listOrganisations } from './organisation/read-organisation';
export { beginLegalExport } from './retention/legal-export';
export { backUp } from './security/backup/back-up';
export { restore } from './security/backup/restore';
export { rotateMasterSecret } from './security/secret-rotation';

// What tests and benchmarks set scenes and look behind the API with.
export { stageConversation } from './conversations/stage-conversation';
export { auth, firestore } from './core/firebase';
export { countMessage, countMood } from './dashboard/count';
export { dashboardFigures } from './dashboard/figures';
export { stageJob } from './jobs/job';
export { advanceDueJobs } from './jobs/runner';
export { nodeCipherKey } from './keys/node-cipher';
export { mediaRef } from './media/media-doc';
export { openMessage } from './messages/seal-message';
export { stageMessage } from './messages/stage-message';
export { pushGateway } from './notifications';
export { SUBJECTS } from './subjects';
export { sweepOrg } from './triggers';
