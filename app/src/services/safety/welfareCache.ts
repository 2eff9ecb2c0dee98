import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import type { QueryClient } from '@tanstack/react-query';

export const welfareKey = ['welfare'];

export function storeCheck(queryClient: QueryClient, check: WelfareCheck) {
  queryClient.setQueryData<WelfareCheck[]>(welfareKey, (checks = []) => [
    ...checks.filter(({ id }) => id !== check.id),
    check,
  ]);
  // This also drops a fetch that began before the change, and would undo it.
  void queryClient.invalidateQueries({ queryKey: welfareKey });
}
