import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { spacing } from '../theme';

import { TileCluster } from './artwork/TileCluster';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/**
 * Artwork, a sentence and the next action, for content that is empty, expired or failed.
 *
 * @param {object} props
 * @param {string} [props.icon] Shown on a tile in the colours of `tone`, instead of the artwork.
 */
export function EmptyView({
  icon,
  tone = 'accent',
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading,
}) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.view, isShortWindow && styles.compactView]}>
      {icon ? <IconTile icon={icon} tone={tone} size={isShortWindow ? 64 : 88} /> : <TileCluster />}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          onPress={() => onAction()}
          isLoading={isActionLoading}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compactView: { gap: spacing.m, paddingVertical: spacing.xs },
  texts: { width: '100%', maxWidth: 310, gap: spacing.xs },
  action: { minWidth: 180, paddingHorizontal: spacing.xl },
});
