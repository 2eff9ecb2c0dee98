import { useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { space } from '../../styles/tokens';
import { ScrollContent } from './ScrollContent';

/** The body of a screen that isn't a list. */
export function Scroll({
  onRefresh,
  children,
}: {
  onRefresh?: Action;
  children: ReactNode;
}) {
  const scroll = useRef<ScrollView>(null);
  const pull = usePullToRefresh(() => onRefresh?.());
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={styles.grown}
    >
      <ScrollContent
        scrollTo={y => scroll.current?.scrollTo({ y })}
        style={styles.content}
      >
        {children}
      </ScrollContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
  },
});
