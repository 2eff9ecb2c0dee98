import type { StaticScreenProps } from '@react-navigation/native';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { FileView } from '../../components/files/FileView';
import { PrintAndShare } from '../../components/pay/PrintAndShare';
import { Screen } from '../../components/shell/Screen';
import { Footer } from '../../components/ui/Footer';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { useDownload } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import { usePayDocument, usePayRecords } from '../../hooks/usePay';
import { PayScreen } from './PayScreen';

function PayDocument({ record }: { record: PayRecord }) {
  const t = useLabels();
  const { title, file } = usePayDocument(record);
  const download = useDownload(file);
  return (
    <Screen title={t(record.kind)}>
      <Loaded query={download}>
        {uri => (
          <>
            <Column fills>
              <FileView uri={uri} mime={file.mime} title={title} />
            </Column>
            <Footer>
              <PrintAndShare record={record} look="primary" />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function PayDocumentScreen({
  route,
}: StaticScreenProps<{ recordId: string }>) {
  const record = usePayRecords().data?.find(
    ({ id }) => id === route.params.recordId,
  );
  // A notification's record may have been withdrawn, or be on a later page.
  return record ? <PayDocument record={record} /> : <PayScreen />;
}
