import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import X from 'react-native-feather/icons/X';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLabels } from '../../hooks/useLabels';
import { colors, radius, size, space } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

type Props = {
  title: string;
  /** A swipe can't be undone, so a sheet with unsaved input allows none. */
  canSwipeAway: boolean;
  onClose: () => void;
  children: ReactNode;
};

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** The frame of a screen that slides up over another, as a `transparentModal`. */
export function Sheet({ title, canSwipeAway, onClose, children }: Props) {
  const t = useLabels();
  const insets = useSafeAreaInsets();
  const scroll = useRef<BottomSheetScrollViewMethods>(null);

  return (
    <View style={styles.scrim} onAccessibilityEscape={onClose}>
      <Pressable aria-hidden onPress={onClose} style={styles.outside} />
      <BottomSheet
        // Or VoiceOver would read the whole sheet as one control.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // The library's own handle and ground are announced, in its own words.
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.sheet}
        topInset={insets.top + space.lg}
        enablePanDownToClose={canSwipeAway}
        onClose={onClose}
      >
        <BottomSheetScrollView ref={scroll}>
          <ScrollContent
            scrollTo={y => scroll.current?.scrollTo({ y })}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + space.lg },
            ]}
          >
            <Row style={styles.heading}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('action.close')}
                onPress={onClose}
              />
            </Row>
            {children}
          </ScrollContent>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  handle: { alignItems: 'center', paddingVertical: space.sm },
  grip: {
    width: size.tile,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  heading: { justifyContent: 'space-between', marginRight: -space.sm },
});
