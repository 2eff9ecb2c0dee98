import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import Picture from 'react-native-feather/icons/Image';
import { useDownload } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import type { Attachment } from '../../services/files/attachments';
import type { ServerFile } from '../../services/files/downloadFile';
import { colors, radius, size } from '../../styles/tokens';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

const SIDE = 192;

function Downloaded({ file }: { file: ServerFile }) {
  const { data: uri } = useDownload(file);
  return uri ? (
    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** A message's photo, which opens at full size. An icon holds its place. */
export function Photo({ file }: { file: Attachment | ServerFile }) {
  const t = useLabels();
  const navigation = useNavigation();
  const title = t('file.photo');
  return (
    <Touchable
      aria-label={t('file.open', { name: title })}
      onPress={() => navigation.navigate('File', { file, title })}
      style={styles.frame}
    >
      <Glyph icon={Picture} size={size.iconHuge} />
      {'uri' in file ? (
        <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Downloaded file={file} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primaryLight,
  },
});
