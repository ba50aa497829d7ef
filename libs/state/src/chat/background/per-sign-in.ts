import type { Services } from '../../messenger/types';

/** Something that is made on first use and ends with the sign-in, for what cannot live in the store: keys, locks and loaders. */
export function perSignIn<Value extends object>(create: (services: Services) => Value): (services: Services) => Value {
	const values = new WeakMap<Services, Value>();
	return (services) => {
		const value = values.get(services) ?? create(services);
		values.set(services, value);
		return value;
	};
}
