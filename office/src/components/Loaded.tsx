import { Alert, Button, Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';
import { wordError } from '../services/messages';

type Props<Data> = {
  query: {
    data: Data | undefined;
    error: unknown;
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
};

export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return (
      <Center p="xl">
        <Loader role="status" aria-label="Loading" />
      </Center>
    );
  }
  return (
    <Alert color="red" title={wordError(query.error)}>
      <Button size="xs" color="red" onClick={() => void query.refetch()}>
        Retry
      </Button>
    </Alert>
  );
}
