import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../styles/tokens';
import type { PdfViewProps } from '../types';

export function PdfView({ uri, title, onError }: PdfViewProps) {
  return (
    <View aria-label={title} style={styles.page}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        style={styles.page}
        renderActivityIndicator={() => (
          <ActivityIndicator color={colors.primary} />
        )}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
});
