import { useNavigation } from '@react-navigation/native';
import type { ReportForm } from '@rotalight/core/reports/forms';
import { StyleSheet } from 'react-native';
import ChevronRight from 'react-native-feather/icons/ChevronRight';
import Edit3 from 'react-native-feather/icons/Edit3';
import Info from 'react-native-feather/icons/Info';
import { useLabels } from '../../hooks/useLabels';
import { colors, space } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';

type Props = { forms: ReportForm[]; shiftId?: string };

export function FormChoices({ forms, shiftId }: Props) {
  const t = useLabels();
  const navigation = useNavigation();
  if (forms.length === 0)
    return <Notice tone="grey" icon={Info} message={t('report.noForms')} />;

  return (
    <Card style={styles.card}>
      {forms.map(form => (
        <MenuRow
          key={form.id}
          icon={Edit3}
          label={form.title}
          trailing={<Glyph icon={ChevronRight} color={colors.muted} />}
          onPress={() =>
            navigation.navigate('ReportForm', { formId: form.id, shiftId })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
});
