import path from 'node:path';
import { writeText } from '../common/files';

interface FunctionsSettings {
	region: string;
	minInstances: number;
	webOrigins: string[];
}

/** Writes the values of the parameters that apps/functions declares. */
export function writeFunctionsSettings(folder: string, { region, minInstances, webOrigins }: FunctionsSettings): Promise<void> {
	return writeText(
		path.join(folder, '.env'),
		`BIM_REGION=${region}\nBIM_MIN_INSTANCES=${minInstances}\nBIM_ALLOWED_ORIGINS=${webOrigins.join(',')}\n`
	);
}
