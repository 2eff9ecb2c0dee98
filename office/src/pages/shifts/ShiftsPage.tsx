import { ActionIcon, Button, Group, Text } from '@mantine/core';
import type { Page as PageOf } from '@rotalight/core/api/paging';
import type { RotaDay, RotaShift } from '@rotalight/core/shifts/rota';
import { addDays } from '@rotalight/core/time/dates';
import { weekOf } from '@rotalight/core/time/week';
import { useState } from 'react';
import { ChevronLeft, ChevronRight, Plus } from 'react-feather';
import { DialogButton } from '../../components/DialogButton';
import { Filter } from '../../components/Filter';
import { ImportButton } from '../../components/ImportButton';
import { Page } from '../../components/Page';
import { useFormat, useToday } from '../../hooks/useAgency';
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
  const today = useToday();
  const sites = useSites();
  const [{ from, to, dates }, setWeek] = useState(weekOf(today));
  const [day, setDay] = useState<string | null>(null);
  const [siteId, setSiteId] = useState<string>();
  const [status, setStatus] = useState<string>();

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
        dialog={
          <NewShiftsDialog
            date={day ?? (dates.includes(today) ? today : from)}
            onAdded={showWeekOf}
          />
        }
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
        <Group gap="xs">
          <Filter
            label="Filter by site"
            all="All sites"
            options={sites.options}
            onChoose={setSiteId}
          />
          <Filter
            label="Filter by status"
            all="Any status"
            options={statusOptions}
            onChoose={setStatus}
          />
        </Group>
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
