import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { BankAccounts } from '@rotalight/core/bank/schemas';
import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import { itemFacts, personalFacts } from '@rotalight/core/profile/facts';
import { itemKinds } from '@rotalight/core/profile/itemKinds';
import type { Profile, ProfileItem } from '@rotalight/core/profile/schemas';
import type { ReactNode } from 'react';
import { FileButton } from '../../components/FileButton';
import { Loaded } from '../../components/Loaded';
import { PagedTable } from '../../components/PagedTable';
import { RowsTable } from '../../components/RowsTable';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useList, useRecord } from '../../hooks/useQueries';
import { Account } from './Account';
import { CheckBadge } from './CheckBadge';
import { Facts } from './Facts';
import { FullNumberButton } from './FullNumberButton';
import { useDocumentColumns } from './useDocumentColumns';

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Title order={3} size="h5">
        {title}
      </Title>
      {children}
    </Stack>
  );
}

function Accounts({ userId }: { userId: string }) {
  const query = useRecord<BankAccounts>(`/admin/staff/${userId}/bank`);
  return (
    <Loaded query={query}>
      {({ active, change }) => (
        <RowsTable
          rows={[change, active].filter(details => details !== null)}
          empty="No bank details have been sent."
          columns={{
            Account: details => <Account details={details} />,
            Status: ({ status, reviewerNote }) => (
              <CheckBadge status={status} note={reviewerNote} />
            ),
          }}
          actions={details => <FullNumberButton details={details} />}
        />
      )}
    </Loaded>
  );
}

function Background({ items }: { items: ProfileItem[] }) {
  const t = useLabels();
  const format = useFormat();
  const kinds = itemKinds.filter(kind =>
    items.some(item => item.kind === kind),
  );

  const card = (item: ProfileItem) => (
    <Card key={item.id}>
      <Group justify="space-between" mb="xs">
        <Text fw={600}>{item.title}</Text>
        {item.fileId && (
          <FileButton fileId={item.fileId} title={t(`${item.kind}.file`)} />
        )}
      </Group>
      <Facts facts={itemFacts(item, format)} />
    </Card>
  );
  return kinds.map(kind => (
    <Part key={kind} title={t(`${kind}.section`)}>
      {items.filter(item => item.kind === kind).map(card)}
    </Part>
  ));
}

export function WorkerProfile({ userId }: { userId: string }) {
  const t = useLabels();
  const format = useFormat();
  const query = useRecord<Profile>(`/admin/staff/${userId}/profile`);
  const documents = useList<RightToWorkDoc>(`/admin/staff/${userId}/documents`);
  const documentColumns = useDocumentColumns();

  return (
    <Loaded query={query}>
      {profile => (
        <Stack gap="lg">
          <Facts facts={personalFacts(profile, format)} />
          <Part title={t('rightToWork')}>
            <PagedTable
              list={documents}
              columns={documentColumns}
              empty="No documents have been sent."
            />
          </Part>
          <Part title={t('bankDetails')}>
            <Accounts userId={userId} />
          </Part>
          <Background items={profile.items} />
        </Stack>
      )}
    </Loaded>
  );
}
