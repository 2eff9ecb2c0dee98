import type { Mime } from '@rotalight/core/files/rules';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { colors } from '../../styles/tokens';
import { EmptyState } from '../ui/EmptyState';

/** Fills its parent with a photo or a PDF that is on the phone. */
export function FileView({
  uri,
  mime,
  title,
}: {
  uri: string;
  mime: Mime;
  title: string;
}) {
  const t = useLabels();
  const { PdfView } = useDevice().documents;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const onError = () => setIsUnreadable(true);

  if (isUnreadable)
    return <EmptyState icon={AlertCircle} title={t('error.unreadable_file')} />;
  if (mime === 'application/pdf')
    return <PdfView uri={uri} title={title} onError={onError} />;
  return (
    <Image
      source={{ uri }}
      alt={title}
      resizeMode="contain"
      onError={onError}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.surface },
});
