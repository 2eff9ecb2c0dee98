import { Card, Group, Stack, Text } from '@mantine/core';
import type { BankAccounts } from '@rotalight/core/bank/schemas';
import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import { itemFacts, personalFacts } from '@rotalight/core/profile/facts';
import { itemKinds } from '@rotalight/core/profile/itemKinds';
import type { Profile, ProfileItem } from '@rotalight/core/profile/schemas';
import { Dialog } from '../../components/Dialog';
import { FileButton } from '../../components/FileButton';
import { Loaded } from '../../components/Loaded';
import { PagedTable } from '../../components/PagedTable';
import { RowsTable } from '../../components/RowsTable';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useList, useRecord } from '../../hooks/useQueries';
import { Account } from './Account';
import { CheckBadge } from './CheckBadge';
import { Facts } from './Facts';
import { FullNumberButton } from './FullNumberButton';
import { useDocumentColumns } from './useDocumentColumns';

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
    <Section key={kind} title={t(`${kind}.section`)}>
      {items.filter(item => item.kind === kind).map(card)}
    </Section>
  ));
}

type Props = { userId: string; name: string };

export function ProfileDialog({ userId, name }: Props) {
  const t = useLabels();
  const format = useFormat();
  const query = useRecord<Profile>(`/admin/staff/${userId}/profile`);
  const documents = useList<RightToWorkDoc>(`/admin/staff/${userId}/documents`);
  const documentColumns = useDocumentColumns();

  return (
    <Dialog size="xl" title={name}>
      <Loaded query={query}>
        {profile => (
          <Stack gap="lg">
            <Facts facts={personalFacts(profile, format)} />
            <Section title={t('rightToWork')}>
              <PagedTable
                list={documents}
                columns={documentColumns}
                empty="No documents have been sent."
              />
            </Section>
            <Section title={t('bankDetails')}>
              <Accounts userId={userId} />
            </Section>
            <Background items={profile.items} />
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
}
