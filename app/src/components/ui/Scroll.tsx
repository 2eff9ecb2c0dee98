import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { space } from '../../styles/tokens';

/** The body of a screen that isn't a list. */
export function Scroll({
  onRefresh,
  children,
}: {
  onRefresh?: Action;
  children: ReactNode;
}) {
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
  },
});
