/** Text stored on the device by name. */
export interface TextStorage {
	getItem(name: string): Promise<string | null>;
	setItem(name: string, value: string): Promise<void>;
	removeItem(name: string): Promise<void>;
}

/** AsyncStorage and expo-sqlite's key-value store both have this shape. */
export interface DeviceStorage extends TextStorage {
	getAllKeys(): Promise<readonly string[]>;
	clear(): Promise<void>;
}
