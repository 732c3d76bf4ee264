import { StyleSheet, View } from 'react-native';

import { useSheetStore } from '../stores/sheetStore';

/** Hides the screens from TalkBack while a sheet is open. `accessibilityViewIsModal` is iOS-only. */
export function SheetUnderlay({ children }) {
  const hasOpenSheet = useSheetStore((state) => state.openSheetCount > 0);

  return (
    <View
      // A flattened view would be created when a sheet opens, which reattaches the native stack.
      collapsable={false}
      importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
