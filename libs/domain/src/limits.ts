const MIB = 1024 * 1024;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Every stated limit. Lengths of text count Unicode code points. */
export const LIMITS = {
	messageLength: 4000,
	displayNameLength: 60,
	nameLength: 80,
	descriptionLength: 500,
	searchLength: 100,
	previewLength: 60,
	messagePage: 50,
	cachedMessages: 200,
	sendAttempts: 3,
	mentions: 50,
	reactionsPerMember: 8,
	pinnedMessages: 50,
	pinnedChats: 100,
	searchHits: 200,
	roomMembers: 2500,
	smallRoomMembers: 100,
	keysPerCall: 100,
	listPage: 50,
	departments: 1000,
	bulkMembers: 200,
	devicesPerMember: 100,
	holds: 1000,
	apiKeys: 100,
	importRows: 25_000,
	importFileBytes: 25 * MIB,
	importRowsPerCall: 1000,
	voiceSeconds: 300,
	voiceBytes: 16 * MIB,
	imageBytes: 20 * MIB,
	videoBytes: 100 * MIB,
	mediaPartBytes: 4 * MIB,
	recentPasswordMs: 15 * MINUTE_MS
} as const;
