export interface PersonalPlatform {
	timeZone: () => string;
}
