import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its layout, and shows during the back gesture, so its lists carry on. */
export const RestWhileCovered = ({ children }: { children: ReactNode }) => children;
