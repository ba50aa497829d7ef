import type { Failure } from '@bim/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorState, SkeletonRows } from '../../../componentUI';

export interface Reading {
	failure?: Failure;
	refetch: () => unknown;
}

interface Props<Value> {
	value: Value | undefined;
	reading: Reading;
	skeletonRows?: number;
	children: (value: Value) => ReactNode;
}

/** Draws a value once it has arrived. A later failure shows above it. */
export function Awaited<Value>({ value, reading: { failure, refetch }, skeletonRows = 2, children }: Props<Value>) {
	const { t } = useTranslation();
	if (value === undefined) return failure ? <ErrorState message={failure.message} onRetry={refetch} /> : <SkeletonRows count={skeletonRows} />;
	return (
		<>
			{failure && <Banner kind="error" message={failure.message} action={{ label: t('retry'), onPress: refetch }} />}
			{children(value)}
		</>
	);
}
