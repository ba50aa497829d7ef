import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Activity } from 'react';

/** In a browser a covered screen has no size. A list that measured itself then would lose its place, and draw all its rows to fill the view. */
export const RestWhileCovered = ({ children }: { children: ReactNode }) => (
	<Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
