import type { PayRecord } from '@rotalight/core/pay/schemas';
import { StyleSheet } from 'react-native';
import Printer from 'react-native-feather/icons/Printer';
import Share from 'react-native-feather/icons/Share';
import { useAccount } from '../../hooks/useAccount';
import { useDownloadOptions } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import { usePayDocument } from '../../hooks/usePay';
import { useDevice } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

type Props = { record: PayRecord; look: 'primary' | 'soft' | 'white' };

export function PrintAndShare({ record, look }: Props) {
  const t = useLabels();
  const { documents } = useDevice();
  const { queryClient } = useAccount();
  const { title, file } = usePayDocument(record);
  const downloadOptions = useDownloadOptions(file);
  const download = () => queryClient.fetchQuery(downloadOptions);

  // The key stops a recycled row from showing another record's spinner.
  return (
    <Row key={record.id} gap="sm">
      <Button
        label={t('pay.print')}
        icon={Printer}
        look={look}
        isSmall
        style={styles.half}
        onPress={async () => documents.print(await download(), title)}
      />
      <Button
        label={t('pay.share')}
        icon={Share}
        look={look}
        isSmall
        style={styles.half}
        onPress={async () => documents.share(await download(), title)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
