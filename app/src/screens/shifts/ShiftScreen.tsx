import type { StaticScreenProps } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { AttendanceButton } from '../../components/attendance/AttendanceButton';
import { ShiftAttendance } from '../../components/attendance/ShiftAttendance';
import { ReportButton } from '../../components/reports/ReportButton';
import { Screen } from '../../components/shell/Screen';
import { AcceptButton } from '../../components/shifts/AcceptButton';
import { CancelRequestButton } from '../../components/shifts/CancelRequestButton';
import { ReleaseButton } from '../../components/shifts/ReleaseButton';
import { RequestNotice } from '../../components/shifts/RequestNotice';
import { ShiftMap } from '../../components/shifts/ShiftMap';
import { ShiftStatusPill } from '../../components/shifts/ShiftStatusPill';
import { ShiftTags } from '../../components/shifts/ShiftTags';
import { ShiftTerms } from '../../components/shifts/ShiftTerms';
import { TimesheetButton } from '../../components/timesheets/TimesheetButton';
import { Card } from '../../components/ui/Card';
import { Footer } from '../../components/ui/Footer';
import { Column, Spread } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useShift } from '../../hooks/useShifts';
import {
  isRunning,
  isUpcoming,
  statusOf,
} from '../../services/shifts/shiftState';
import { colors } from '../../styles/tokens';

function MainAction({ shift }: { shift: ShiftDetail }) {
  const now = useNow();
  if (statusOf(shift) === 'open')
    return (
      <Footer>
        <AcceptButton shift={shift} />
      </Footer>
    );

  if (shift.status === 'requested' && shift.request)
    return (
      <Footer>
        <CancelRequestButton request={shift.request} />
      </Footer>
    );

  const isToBeWorked = shift.status === 'assigned' && isUpcoming(shift, now);
  if (!isToBeWorked && !isRunning(shift)) return null;
  return (
    <Footer>
      <AttendanceButton shift={shift} />
    </Footer>
  );
}

export function ShiftScreen({ route }: StaticScreenProps<{ shiftId: string }>) {
  const t = useLabels();
  const query = useShift(route.params.shiftId);
  return (
    <Screen title={t('shift')}>
      <Loaded query={query}>
        {shift => (
          <>
            <Scroll onRefresh={query.refetch}>
              <Column gap="xs">
                <Spread>
                  <Text variant="title">{shift.role}</Text>
                  <ShiftStatusPill shift={shift} />
                </Spread>
                <Text variant="small" color={colors.muted} selectable>
                  {shift.site.name}, {shift.site.address}
                </Text>
              </Column>
              <ShiftTags shift={shift} />
              <RequestNotice shift={shift} />
              <ShiftMap site={shift.site} />
              <ShiftTerms shift={shift} />
              <ShiftAttendance shift={shift} />
              {shift.notes ? (
                <Card title={t('shift.notes')}>
                  <Text variant="small" selectable>
                    {shift.notes}
                  </Text>
                </Card>
              ) : null}
              <TimesheetButton shift={shift} />
              <ReportButton shift={shift} />
              <ReleaseButton shift={shift} />
            </Scroll>
            <MainAction shift={shift} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
