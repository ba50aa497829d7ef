import { handOutKeys } from '../conversations/hand-out-keys';
import { openDirect } from '../conversations/open-direct';
import type { Subject } from '../core/subject';
import { announceLatest } from './announce-latest';
import { sweepCancellations } from './cancellations';
import { pinMessage } from './pin';
import { reactToMessage } from './react';
import { cancelMessage, deleteMessage, editMessage } from './rewrite';
import { forwardMessage, sendMessage } from './send';

export const messages: Subject = {
	handlers: {
		'direct.open': openDirect,
		'conversation.keys': handOutKeys,
		'message.send': sendMessage,
		'message.forward': forwardMessage,
		'message.edit': editMessage,
		'message.delete': deleteMessage,
		'message.cancel': cancelMessage,
		'message.react': reactToMessage,
		'message.pin': pinMessage
	},
	onMessageCreated: announceLatest,
	sweep: sweepCancellations
};
