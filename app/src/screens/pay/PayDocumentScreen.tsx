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
import { usePayDocument } from '../../hooks/usePay';

export function PayDocumentScreen({
  route,
}: StaticScreenProps<{ record: PayRecord }>) {
  const t = useLabels();
  const { record } = route.params;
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
