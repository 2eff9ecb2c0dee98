import { hasCode } from '@rotalight/core/api/ApiError';
import type { ReactNode } from 'react';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import WifiOff from 'react-native-feather/icons/WifiOff';
import { useLabels } from '../../hooks/useLabels';
import { labelOfError } from '../../services/problem';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export type Query<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
};

type Props<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Shows what the phone has, however old. Only with nothing does it wait or fail. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const t = useLabels();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;

  return (
    <EmptyState
      icon={hasCode(query.error, 'unreachable') ? WifiOff : AlertCircle}
      title={t(labelOfError(query.error))}
    >
      <Button look="soft" label={t('action.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
