import { StyleSheet } from 'react-native';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import { useAccount } from '../../hooks/useAccount';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { reopenAttachment } from '../../services/files/attachments';
import type { Write } from '../../services/outbox/writeKinds';
import { labelOfCode } from '../../services/problem';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Bubble } from './Bubble';
import { Photo } from './Photo';

/** A message in the outbox, waiting or refused. */
export function UnsentBubble({ write }: { write: Write<'message'> }) {
  const t = useLabels();
  const { files } = useDevice();
  const { outbox } = useAccount();
  const { id, body } = write.body;
  const [photo] = write.attachments.map(kept => reopenAttachment(files, kept));

  const sendAgain = () =>
    outbox.add('message', write.body, photo && [photo], id);

  return (
    <>
      <Bubble
        isOwn
        photo={photo && <Photo file={photo} />}
        body={body}
        note={t(write.refusal ? 'state.refused' : 'state.queued')}
      />
      {write.refusal && (
        <>
          <Notice
            tone="red"
            icon={AlertCircle}
            message={t(labelOfCode(write.refusal.code))}
          />
          <Row gap="sm" wraps style={styles.actions}>
            <Button
              isSmall
              look="softDanger"
              label={t('discard.confirm')}
              onPress={() => outbox.discard(write)}
            />
            <Button isSmall label={t('action.retry')} onPress={sendAgain} />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});
