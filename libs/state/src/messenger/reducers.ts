import type { Identity } from '@bim/domain';
import { chatReducers } from '../chat/reducers';
import type { Keep } from '../core/reducers';
import { coreReducers } from '../core/reducers';
import { mediaReducers } from '../media/media.slice';
import { personalReducers } from '../personal/reducers';

export const messengerReducers = (identity: Identity, keep: Keep) => ({
	...coreReducers(identity, keep),
	...chatReducers(keep),
	...mediaReducers(keep),
	...personalReducers(keep)
});
