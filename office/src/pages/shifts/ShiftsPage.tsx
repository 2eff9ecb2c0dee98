import { ActionIcon, Button, Group, Select, Text } from '@mantine/core';
import type { Page as PageOf } from '@rotalight/core/api/paging';
import type { RotaDay, RotaShift } from '@rotalight/core/shifts/rota';
import { addDays } from '@rotalight/core/time/dates';
import { weekOf } from '@rotalight/core/time/week';
import { wallClock } from '@rotalight/core/time/zone';
import { useState } from 'react';
import { ChevronLeft, ChevronRight, Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { ImportButton } from '../../components/ImportButton';
import { Page } from '../../components/Page';
import { useAgency, useFormat } from '../../hooks/useAgency';
import { useList, useRecord } from '../../hooks/useQueries';
import { NewShiftsDialog } from './NewShiftsDialog';
import { RotaTable, statuses } from './RotaTable';
import { useSites } from './useSites';
import { WeekDays } from './WeekDays';

const statusOptions = Object.entries(statuses).map(([value, { label }]) => ({
  value,
  label,
}));

export function ShiftsPage() {
  const format = useFormat();
  const today = wallClock(new Date(), useAgency().timeZone).date;
  const sites = useSites();
  const [{ from, to, dates }, setWeek] = useState(weekOf(today));
  const [day, setDay] = useState<string | null>(null);
  const [siteId, setSiteId] = useState<string | null>(null);
  const [status, setStatus] = useState<string | null>(null);

  const counts = useRecord<PageOf<RotaDay>>('/admin/shifts/days', {
    from,
    to,
    siteId,
  });
  const shifts = useList<RotaShift>('/admin/shifts', {
    from: day ?? from,
    to: day ?? to,
    siteId,
    status,
  });

  function showWeekOf(date: string) {
    setWeek(weekOf(date));
    setDay(null);
  }

  const actions = (
    <>
      <ImportButton kind="shifts" />
      <DialogButton
        leftSection={<Plus size={16} />}
        dialog={close => (
          <NewShiftsDialog
            date={day ?? (dates.includes(today) ? today : from)}
            onAdded={showWeekOf}
            onClose={close}
          />
        )}
      >
        Add shifts
      </DialogButton>
    </>
  );

  return (
    <Page title="Shifts" actions={actions}>
      <Group gap="xs">
        <ActionIcon
          variant="default"
          size="input-sm"
          aria-label="Previous week"
          onClick={() => showWeekOf(addDays(from, -7))}
        >
          <ChevronLeft size={16} />
        </ActionIcon>
        <Button variant="default" onClick={() => showWeekOf(today)}>
          This week
        </Button>
        <ActionIcon
          variant="default"
          size="input-sm"
          aria-label="Next week"
          onClick={() => showWeekOf(addDays(from, 7))}
        >
          <ChevronRight size={16} />
        </ActionIcon>
        <Text fw={600} ml="xs" mr="auto" aria-live="polite">
          {format.date(from, 'dayMonth')} to {format.date(to, 'medium')}
        </Text>
        <Select
          aria-label="Filter by site"
          placeholder="All sites"
          searchable
          clearable
          data={sites.options}
          value={siteId}
          onChange={setSiteId}
        />
        <Select
          aria-label="Filter by status"
          placeholder="Any status"
          w={150}
          clearable
          data={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <WeekDays
        days={dates}
        counts={counts.data?.items}
        chosen={day}
        onChoose={setDay}
      />
      <RotaTable list={shifts} />
    </Page>
  );
}
