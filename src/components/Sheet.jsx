import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { sizes, spacing } from '../theme';

import { SheetContext } from './SheetContext';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit. `onClose` is called
 * when the user dismisses it. `children` mount afresh each time that it opens, in a portal outside
 * the screen, so they cannot read the route. A form's state belongs to the component that renders
 * the sheet, and each field subscribes to it, as `FormTextField` does.
 */
export function Sheet({ isOpen, onClose, title, subtitle, trailing, children }) {
  const { barInset } = useBottomInsets();
  const isScreenFocused = useIsFocused();
  const isVisible = isOpen && isScreenFocused;
  useAnnouncement(isVisible && title);
  if (!isVisible) {
    return null;
  }

  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: barInset }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {Boolean(subtitle) && <Text color="textSecondary">{subtitle}</Text>}
            </View>
            {trailing}
          </View>
          <SheetContext value={true}>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.s, paddingTop: spacing.xxs, paddingHorizontal: sizes.screenPadding },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  titles: { flex: 1, gap: 2 },
});
