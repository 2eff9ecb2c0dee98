import { messageContentSchema } from '@rotalight/core/chat/schemas';
import { isLabelKey } from '@rotalight/core/labels/defaults';
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import Camera from 'react-native-feather/icons/Camera';
import Send from 'react-native-feather/icons/Send';
import X from 'react-native-feather/icons/X';
import { useSendMessage } from '../../hooks/useChat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePickAttachment } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import type { Attachment } from '../../services/files/attachments';
import { Problem } from '../../services/problem';
import { colors, radius, size, space, type } from '../../styles/tokens';
import { FileRow } from '../files/FileRow';
import { Footer } from '../ui/Footer';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const MOST_LINES_SHOWN = 6;

function checkedBody(text: string, photo?: Attachment): string {
  const { data, error } = messageContentSchema.safeParse({
    body: text,
    attachmentFileId: photo?.id,
  });
  if (data) return data.body;
  const label = error.issues.map(issue => issue.message).find(isLabelKey);
  throw new Problem(label ?? 'error.invalid');
}

type Props = { conversationId: string; onSent: () => void };

/** Holds the draft itself, so that typing redraws nothing else. */
export function Composer({ conversationId, onSent }: Props) {
  const t = useLabels();
  const pickPhoto = usePickAttachment({ isPhotoOnly: true });
  const sendMessage = useSendMessage(conversationId);
  const oneLine = { height: size.target * useWindowDimensions().fontScale };
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<Attachment>();
  useDiscardGuard(Boolean(text.trim() || photo));

  async function send() {
    await sendMessage(checkedBody(text, photo), photo);
    // Keeps whatever was typed while the message was being saved.
    setText(typed => typed.replace(text, ''));
    setPhoto(undefined);
    onSent();
  }

  return (
    <Footer>
      {photo && (
        <FileRow
          file={photo}
          name={photo.name}
          trailing={
            <IconButton
              icon={X}
              color={colors.muted}
              label={t('file.remove', { name: photo.name })}
              onPress={() => setPhoto(undefined)}
            />
          }
        />
      )}
      <Row gap="sm" style={styles.row}>
        <IconButton
          icon={Camera}
          color={colors.primary}
          label={t('file.addPhoto')}
          onPress={async () => setPhoto((await pickPhoto()) ?? photo)}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          style={[styles.input, !text && oneLine]}
        />
        <Touchable
          aria-label={t('chat.send')}
          onPress={send}
          style={styles.send}
        >
          <Glyph icon={Send} color={colors.white} />
        </Touchable>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginLeft: -space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: MOST_LINES_SHOWN * type.body.lineHeight,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: size.target / 2,
    borderWidth: size.line,
    borderColor: colors.primaryLight,
    backgroundColor: colors.surface,
    fontSize: type.body.fontSize,
    color: colors.text,
    textAlignVertical: 'top',
  },
  send: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
