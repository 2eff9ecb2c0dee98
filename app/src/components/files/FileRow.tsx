import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import FileText from 'react-native-feather/icons/FileText';
import Picture from 'react-native-feather/icons/Image';
import { useLabels } from '../../hooks/useLabels';
import type { Attachment } from '../../services/files/attachments';
import type { ServerFile } from '../../services/files/downloadFile';
import { colors, radius, size, space } from '../../styles/tokens';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  file: Attachment | ServerFile;
  name: string;
  trailing?: ReactNode;
};

/** A file on a form or a record, which opens at full size. */
export function FileRow({ file, name, trailing }: Props) {
  const t = useLabels();
  const navigation = useNavigation();
  const isPdf = file.mime === 'application/pdf';

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        aria-label={t('file.open', { name })}
        onPress={() => navigation.navigate('File', { file, title: name })}
        style={styles.opener}
      >
        {'uri' in file && !isPdf ? (
          <Image source={{ uri: file.uri }} style={styles.thumbnail} />
        ) : (
          <IconTile icon={isPdf ? FileText : Picture} />
        )}
        <Column fills>
          <Text variant="smallStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={colors.muted}>
            {t(isPdf ? 'file.pdf' : 'file.photo')}
          </Text>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  thumbnail: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.inner,
    backgroundColor: colors.tint,
  },
});
