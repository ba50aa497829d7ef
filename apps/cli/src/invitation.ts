export function reportInvitation(email: string, invitationError: string | null): void {
	if (invitationError) console.error(`warning: No mail went to ${email}. ${invitationError} "bim members invite" does that.`);
	else if (process.env.FIREBASE_AUTH_EMULATOR_HOST) console.log(`"npm start" prints the link at which ${email} sets a password.`);
	else console.log(`${email} has been mailed a link to set a password.`);
}
