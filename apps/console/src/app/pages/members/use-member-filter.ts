import { ACTIONS } from '@bim/domain';
import type { MemberFilter } from '@bim/state';
import { omit } from 'es-toolkit';
import { useUrlFilter } from '../../hooks/use-url-filter';

export const useMemberFilter = () => useUrlFilter<MemberFilter>(omit(ACTIONS['member.list'].input.shape, ['cursor', 'size']));
