import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInsets } from '../hooks/useBottomInsets';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { sizes, spacing } from '../theme';

/**
 * The scrolling body of a `Screen`. It pads and spaces its children, and clears the tab bar.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.hero] Shown first, from edge to edge.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.hasFooter] True when a footer already covers the bottom inset.
 */
export function ScreenScrollView({
  hero,
  onRefresh,
  hasFooter = false,
  children,
  ...scrollViewProps
}) {
  const insets = useSafeAreaInsets();
  const { contentInset } = useBottomInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);

  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl progressViewOffset={hero ? insets.top : 0} {...refreshControlProps} />
        )
      }
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      {hero}
      <View
        style={[
          styles.content,
          Boolean(hero) && styles.belowHero,
          { paddingBottom: hasFooter ? spacing.l : contentInset },
        ]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.s,
    paddingTop: spacing.xxs,
    paddingHorizontal: sizes.screenPadding,
  },
  belowHero: { paddingTop: spacing.m },
});
