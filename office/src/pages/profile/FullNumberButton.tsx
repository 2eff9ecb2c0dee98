import { Stack, Text } from '@mantine/core';
import type { BankDetails, FullNumber } from '@rotalight/core/bank/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useQuery } from '@tanstack/react-query';
import { Eye } from 'react-feather';
import { Dialog } from '../../components/Dialog';
import { DialogButton } from '../../components/DialogButton';
import { Loaded } from '../../components/Loaded';
import { useFormat } from '../../hooks/useAgency';
import { api } from '../../services/api';
import { Facts } from './Facts';

function Revealed({ details }: { details: BankDetails }) {
  const format = useFormat();
  const path = `/admin/bank-details/${details.id}/reveal`;
  // Fetched once and forgotten on closing, so that each opening is one look.
  const query = useQuery({
    queryKey: [path],
    queryFn: () => api.post<FullNumber>(path),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Loaded query={query}>
      {({ accountNumber, looks }) => (
        <Stack>
          <Facts
            facts={[
              {
                label: 'bank.sortCodeOrRouting',
                value: details.sortCodeOrRouting,
              },
              { label: 'bank.accountNumber', value: accountNumber },
            ]}
          />
          <div>
            <Text size="sm">
              Every look at this number is recorded. The latest:
            </Text>
            {looks.map((look, index) => (
              <Text key={index} size="sm" c="dimmed">
                {fullName(look)}, {format.moment(look.lookedAt)}
              </Text>
            ))}
          </div>
        </Stack>
      )}
    </Loaded>
  );
}

export function FullNumberButton({ details }: { details: BankDetails }) {
  return (
    <DialogButton
      size="xs"
      variant="light"
      leftSection={<Eye size={14} />}
      dialog={
        <Dialog title={details.accountName}>
          <Revealed details={details} />
        </Dialog>
      }
    >
      Show number
    </DialogButton>
  );
}
