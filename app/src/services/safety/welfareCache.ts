import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { showSaved } from '../showSaved';

export const welfareKey = ['welfare'];

export function storeCheck(queryClient: QueryClient, check: WelfareCheck) {
  showSaved<WelfareCheck[]>(queryClient, welfareKey, (checks = []) => [
    ...checks.filter(({ id }) => id !== check.id),
    check,
  ]);
}
