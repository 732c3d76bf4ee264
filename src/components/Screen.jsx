import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../theme';

import { HeroStatusBar } from './HeroStatusBar';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * The scaffold of every screen: safe areas, a scrolling body and a footer above the keyboard. Other
 * props, such as `onRefresh` and `ref`, go to the `ScreenScrollView`.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays above the body.
 * @param {import('react').ReactNode} [props.hero] Dark artwork that starts under the status bar and
 *   scrolls with the body. It adds its own top inset.
 * @param {import('react').ReactNode} [props.footer] A `ScreenFooter`.
 * @param {boolean} [props.isScrollable] False for a child that scrolls and pads itself, such as a
 *   `QueryList`.
 */
export function Screen({
  header,
  hero,
  footer,
  isScrollable = true,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset for it can go under the keyboard.
      keyboardVerticalOffset={footer ? Math.min(0, spacing.m - insets.bottom) : 0}
      style={[styles.screen, !hero && { paddingTop: insets.top + spacing.s }]}
    >
      {header && <View style={[styles.header, isScrolled && styles.dividedHeader]}>{header}</View>}
      {isScrollable ? (
        <ScreenScrollView
          hero={hero}
          hasFooter={Boolean(footer)}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          {...scrollViewProps}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer}
      {hero && <HeroStatusBar isScrolled={isScrolled} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.s,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
  },
  dividedHeader: { borderBottomColor: colors.border },
  body: { flex: 1 },
}));
