import { GrpcStatus } from 'firebase-admin/firestore';

type ErrorCode = number | string;

/** Whether an error from Firestore (a gRPC status) or from Auth (an `auth/…` name) has one of these codes. */
export const hasCode = (error: unknown, ...codes: ErrorCode[]) =>
	error instanceof Error && 'code' in error && codes.some((code) => code === error.code);

/** A `catch` handler for an error that means the work is already done. */
export const ignoring = (code: ErrorCode) => (error: unknown) => {
	if (!hasCode(error, code)) throw error;
};

/** Whether a write that was conditional on `lastUpdateTime` found its document changed or gone. */
export const isOvertaken = (error: unknown) => hasCode(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND);
