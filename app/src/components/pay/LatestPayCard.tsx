import { useNavigation } from '@react-navigation/native';
import { describePeriod } from '@rotalight/core/pay/period';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { StyleSheet } from 'react-native';
import FileText from 'react-native-feather/icons/FileText';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { PrintAndShare } from './PrintAndShare';

export function LatestPayCard({ record }: { record: PayRecord }) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();
  const { invoiceNumber, gross, deductions, vat, net } = record;
  const period = describePeriod(format, record);

  return (
    <Card style={styles.card}>
      <Column gap="xs" accessible>
        <Text variant="small" color={colors.primaryDark}>
          {invoiceNumber
            ? `${invoiceNumber}, ${period}`
            : t('pay.netFor', { period })}
        </Text>
        <Text variant="display" color={colors.primaryDark}>
          {format.money(net)}
        </Text>
      </Column>
      {record.kind === 'payslip' && (
        <Column gap="xs">
          <DetailRow label={t('pay.gross')} value={format.money(gross)} />
          <DetailRow
            label={t('pay.deductions')}
            value={format.money(deductions)}
          />
        </Column>
      )}
      {vat !== null && (
        <Column gap="xs">
          <DetailRow
            label={t('invoice.subtotal')}
            value={format.money(gross)}
          />
          <DetailRow label={t('invoice.vat')} value={format.money(vat)} />
        </Column>
      )}
      <Column gap="sm">
        <Button
          label={t(`pay.open.${record.kind}`)}
          icon={FileText}
          isSmall
          onPress={() =>
            navigation.navigate('PayDocument', { recordId: record.id })
          }
        />
        {record.kind === 'invoice' && (
          <PrintAndShare record={record} look="white" />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.primaryLight, backgroundColor: colors.tint },
});
