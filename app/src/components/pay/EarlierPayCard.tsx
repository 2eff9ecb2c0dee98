import { useNavigation } from '@react-navigation/native';
import { describePeriod } from '@rotalight/core/pay/period';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { StyleSheet } from 'react-native';
import FileText from 'react-native-feather/icons/FileText';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors, space } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row, Spread } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PrintAndShare } from './PrintAndShare';

export function EarlierPayCard({ record }: { record: PayRecord }) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();

  function detail() {
    const { invoiceNumber: number, vat } = record;
    if (number && vat) {
      return t('invoice.withVat', { number, vat: format.money(vat) });
    }
    return (
      number ??
      t('pay.breakdown', {
        gross: format.money(record.gross),
        deductions: format.money(record.deductions),
      })
    );
  }

  // The card itself isn't the button: a screen reader can't reach one inside another.
  return (
    <Card>
      <Touchable
        style={styles.opener}
        onPress={() =>
          navigation.navigate('PayDocument', { recordId: record.id })
        }
      >
        <Row>
          <IconTile icon={FileText} />
          <Column fills>
            <Spread>
              <Text variant="bodyStrong">
                {describePeriod(format, record, 'dayMonth')}
              </Text>
              <Text variant="bodyStrong">{format.money(record.net)}</Text>
            </Spread>
            <Text variant="caption" color={colors.muted}>
              {detail()}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {record.kind === 'invoice' && (
        <PrintAndShare record={record} look="soft" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches over the card's padding, so that a tap on its edge counts.
  opener: { margin: -space.md, padding: space.md },
});
