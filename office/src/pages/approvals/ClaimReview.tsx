import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { Expense } from '@rotalight/core/expenses/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { FileView } from '../../components/FileView';
import { ReviewButtons } from '../../components/ReviewButtons';
import { SentBy } from '../../components/SentBy';
import { useFormat } from '../../hooks/useAgency';

const UNDER_HEADER = 'calc(var(--app-shell-header-offset) + 1rem)';

export function ClaimReview({ claim }: { claim: Expense }) {
  const amount = useFormat().money(claim.amount, claim.currency);
  return (
    <Card pos="sticky" top={UNDER_HEADER}>
      <Stack gap="sm">
        <Group gap="xs">
          <Title order={2} size="h3" flex={1}>
            {amount}
          </Title>
          <ReviewButtons
            path={`/admin/expenses/${claim.id}/review`}
            subject={`${fullName(claim.worker)}’s claim for ${amount}`}
          />
        </Group>
        <Text style={{ whiteSpace: 'pre-line' }}>{claim.description}</Text>
        <SentBy record={claim} />
        <FileView fileId={claim.receiptFileId} title="Receipt" height="42vh" />
      </Stack>
    </Card>
  );
}
