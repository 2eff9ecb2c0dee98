import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import ChevronRight from 'react-native-feather/icons/ChevronRight';
import Link from 'react-native-feather/icons/Link';
import Plus from 'react-native-feather/icons/Plus';
import { CalendarGrid } from '../../components/schedule/CalendarGrid';
import { CalendarHeading } from '../../components/schedule/CalendarHeading';
import { Legend } from '../../components/schedule/Legend';
import { MonthAgenda } from '../../components/schedule/MonthAgenda';
import { WeekAgenda } from '../../components/schedule/WeekAgenda';
import { Screen } from '../../components/shell/Screen';
import { DeclinedRequests } from '../../components/shifts/DeclinedRequests';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Glyph } from '../../components/ui/Glyph';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Loading } from '../../components/ui/Loading';
import { MenuRow } from '../../components/ui/MenuRow';
import { Notice } from '../../components/ui/Notice';
import { Scroll } from '../../components/ui/Scroll';
import { Segments } from '../../components/ui/Segments';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useSchedule } from '../../hooks/useSchedule';
import { useToday } from '../../hooks/useToday';
import {
  aroundMonth,
  type CalendarView,
} from '../../services/schedule/calendar';
import { colors } from '../../styles/tokens';

const views: CalendarView[] = ['month', 'week'];

export function ScheduleScreen() {
  const t = useLabels();
  const navigation = useNavigation();
  const canSetAvailability = useIsModuleOn('availability');
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [picked, setPicked] = useState<string | null>(null);
  const chosen = picked ?? today;
  const schedule = useSchedule(aroundMonth(chosen));
  const calendar = { view, chosen, onChoose: setPicked };
  const Agenda = view === 'week' ? WeekAgenda : MonthAgenda;

  return (
    <Screen title={t('schedule')}>
      <Scroll onRefresh={schedule.refetch}>
        <Loaded query={schedule}>
          {planOn => (
            <>
              <Column gap="xs">
                <Segments
                  options={views.map(value => ({
                    value,
                    label: t(`schedule.${value}`),
                  }))}
                  chosen={view}
                  onChoose={setView}
                />
                <CalendarHeading {...calendar} />
                {schedule.hasGaps && (
                  <Notice
                    tone="amber"
                    icon={AlertCircle}
                    message={t('schedule.incomplete')}
                    onPress={schedule.refetch}
                  />
                )}
                <CalendarGrid {...calendar} planOn={planOn} />
                {view === 'month' && <Legend />}
              </Column>
              {schedule.isFetchingEarlier && <Loading />}
              <Agenda {...calendar} planOn={planOn} />
              <DeclinedRequests />
              <MenuRow
                icon={Link}
                label={t('feed.title')}
                detail={t('feed.invitation')}
                trailing={<Glyph icon={ChevronRight} color={colors.muted} />}
                onPress={() => navigation.navigate('CalendarFeed')}
              />
            </>
          )}
        </Loaded>
      </Scroll>
      {canSetAvailability && (
        <Footer>
          <Button
            icon={Plus}
            label={t('availability.set')}
            onPress={() =>
              navigation.navigate('Availability', { date: chosen })
            }
          />
        </Footer>
      )}
    </Screen>
  );
}
