import type { DepartmentDoc, Loaded, MemberDoc, OrganisationDoc } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

export type Organisation = Loaded<OrganisationDoc>;
export type Department = Loaded<DepartmentDoc>;

interface AccountState {
	organisation: Organisation | null;
	me: Loaded<MemberDoc> | null;
	departments: Department[];
	/** The server's clock minus this device's. */
	clockOffsetMs: number;
	/** When the server last confirmed this device, by this device's clock. */
	checkedInAt: number | null;
}

const initialState: AccountState = { organisation: null, me: null, departments: [], clockOffsetMs: 0, checkedInAt: null };

export const accountSlice = createSlice({
	name: 'account',
	initialState,
	reducers: {
		accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({ ...state, ...payload })
	},
	selectors: {
		selectOrganisation: (state) => state.organisation,
		selectMe: (state) => state.me,
		selectIsAdmin: (state) => state.me?.role === 'admin',
		selectDepartments: (state) => state.departments,
		selectDepartmentName: (state, departmentId: string | null | undefined) => state.departments.find(({ id }) => id === departmentId)?.name,
		selectClockOffsetMs: (state) => state.clockOffsetMs,
		selectCheckedInAt: (state) => state.checkedInAt
	}
});

export const { accountChanged } = accountSlice.actions;
export const { selectOrganisation, selectMe, selectIsAdmin, selectDepartments, selectDepartmentName, selectClockOffsetMs, selectCheckedInAt } =
	accountSlice.selectors;
