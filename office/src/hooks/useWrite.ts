import { useMutation } from '@tanstack/react-query';
import { showError } from '../services/messages';
import { refresh } from '../services/queryClient';

/** Runs a write, shows its failure, and refreshes the page either way. */
export function useWrite<Input = void>(
  write: (input: Input) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
) {
  return useMutation({
    mutationFn: write,
    onError,
    onSettled: () => refresh(),
    networkMode: 'always',
  });
}
