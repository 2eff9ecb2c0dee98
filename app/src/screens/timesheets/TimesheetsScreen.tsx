import Clock from 'react-native-feather/icons/Clock';
import { Screen } from '../../components/shell/Screen';
import { TimesheetCard } from '../../components/timesheets/TimesheetCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { List } from '../../components/ui/List';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useTimesheets } from '../../hooks/useTimesheets';
import { isSigned, isToSign } from '../../services/timesheets/entries';

export function TimesheetsScreen() {
  const t = useLabels();
  const now = useNow();
  const timesheets = useTimesheets();
  const entries = timesheets.data ?? [];
  const toSign = entries.filter(entry => isToSign(entry, now));
  const signed = entries.filter(isSigned);

  return (
    <Screen title={t('timesheets')}>
      <List
        query={{
          ...timesheets,
          data: timesheets.data && [...toSign, ...signed],
        }}
        renderItem={entry => (
          <Column gap="xs">
            {entry === toSign[0] && (
              <SectionTitle title={t('timesheets.toSign')} />
            )}
            {entry === signed[0] && (
              <SectionTitle title={t('timesheets.signed')} />
            )}
            <TimesheetCard entry={entry} />
          </Column>
        )}
        empty={
          <EmptyState
            icon={Clock}
            title={t('timesheets.empty')}
            hint={t('timesheets.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
