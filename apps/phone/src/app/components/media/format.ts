import type { Position } from '../../platform/media-location';

/** Whole seconds as `m:ss`. */
export const formatDuration = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Five decimals are about a metre. */
export const formatPosition = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
