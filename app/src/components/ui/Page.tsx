import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { colors } from '../../styles/tokens';

/** A white ground that stays clear of the system's bars and the keyboard. */
export function Page({
  edges,
  children,
}: {
  edges?: Edge[];
  children: ReactNode;
}) {
  // Android draws edge to edge, so it needs the padding as much as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={edges} style={styles.page}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
});
