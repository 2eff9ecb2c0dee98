import type { RefreshControlProps } from 'react-native';
import { colors } from '../styles/tokens';
import { useAction, type Action } from './useAction';

/** Spins for a pull alone, and not for a fetch in the background. */
export function usePullToRefresh(refresh: Action): RefreshControlProps {
  const { run, isBusy } = useAction(refresh);
  return {
    refreshing: isBusy,
    onRefresh: run,
    tintColor: colors.primary,
    colors: [colors.primary],
  };
}
