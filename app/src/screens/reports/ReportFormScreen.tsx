import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import Clipboard from 'react-native-feather/icons/Clipboard';
import { ReportEditor } from '../../components/reports/ReportEditor';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLabels } from '../../hooks/useLabels';
import { useWrites } from '../../hooks/useOutbox';
import { useReportForms } from '../../hooks/useReports';

type Params = { formId: string; shiftId?: string; writeId?: string };

export function ReportFormScreen({ route }: StaticScreenProps<Params>) {
  const { formId, shiftId, writeId } = route.params;
  const t = useLabels();
  const forms = useReportForms().data;
  const refused = useWrites('report').find(({ body }) => body.id === writeId);
  // Held as it was opened, so that an edit in the office loses no answer.
  const [design] = useState(
    refused?.body.form ?? forms?.find(form => form.id === formId),
  );

  return (
    <Screen title={design?.title ?? t('report')}>
      {design ? (
        <ReportEditor design={design} shiftId={shiftId} refused={refused} />
      ) : (
        <EmptyState icon={Clipboard} title={t('report.withdrawn')} />
      )}
    </Screen>
  );
}
