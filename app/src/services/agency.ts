import type { Agency } from '@rotalight/core/agency/schemas';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from './api';

export const agencyKey = ['agency'];

export function agencyQuery(api: Api) {
  return queryOptions({
    queryKey: agencyKey,
    queryFn: () => api.get<Agency>('/config'),
  });
}
