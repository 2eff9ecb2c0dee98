import type { PayRecord } from '@rotalight/core/pay/schemas';
import CreditCard from 'react-native-feather/icons/CreditCard';
import { EarlierPayCard } from '../../components/pay/EarlierPayCard';
import { LatestPayCard } from '../../components/pay/LatestPayCard';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { List } from '../../components/ui/List';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLabels } from '../../hooks/useLabels';
import { useIsSubcontractor, usePayRecords } from '../../hooks/usePay';

function yearOf(record: PayRecord): string {
  return record.periodEnd.slice(0, 4);
}

export function PayScreen() {
  const t = useLabels();
  const isSubcontractor = useIsSubcontractor();
  const query = usePayRecords();
  const records = query.data ?? [];

  function headingBetween(newer: PayRecord, record: PayRecord) {
    if (yearOf(record) !== yearOf(newer)) return yearOf(record);
    return newer === records[0] ? t('pay.earlier') : null;
  }

  function renderRecord(record: PayRecord) {
    const newer = records[records.indexOf(record) - 1];
    if (!newer) return <LatestPayCard record={record} />;

    const heading = headingBetween(newer, record);
    return (
      <Column gap="sm">
        {heading ? <SectionTitle title={heading} /> : null}
        <EarlierPayCard record={record} />
      </Column>
    );
  }

  return (
    <Screen title={t(isSubcontractor ? 'invoices' : 'pay')}>
      <List
        query={query}
        renderItem={renderRecord}
        empty={
          <EmptyState
            icon={CreditCard}
            title={t(isSubcontractor ? 'invoice.empty' : 'pay.empty')}
            hint={t(isSubcontractor ? 'invoice.emptyHint' : 'pay.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
