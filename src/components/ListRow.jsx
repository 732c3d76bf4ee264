import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { sizes, spacing } from '../theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `trailing` moves below the title when it would leave the title less than this width.
const MIN_TITLE_WIDTH = 96;

/**
 * A row for a `RowGroup`. With `onPress` it is a button, and ends in a chevron unless it has
 * `trailing` or `actionLabel`.
 *
 * @param {object} props
 * @param {string} [props.icon] Shown on a tile in the colours of `tone`.
 * @param {import('react').ReactNode} [props.leading] An avatar, logo or artwork instead of `icon`.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ReactNode} [props.trailing] Must not be a control if `onPress` is set.
 * @param {string} [props.actionLabel] Names what pressing the row does, such as "Change".
 * @param {import('react').ReactNode} [props.children] Further lines below the subtitle.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'headline',
  subtitle,
  trailing,
  actionLabel,
  children,
  style,
  ...containerProps
}) {
  const fontScale = useFontScale();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant={titleVariant}>{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {Boolean(actionLabel) && (
          <Text variant="label" color={containerProps.isDisabled ? 'textSecondary' : 'link'}>
            {actionLabel}
          </Text>
        )}
      </View>
      {isPressable && !trailing && !actionLabel && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minHeight: sizes.controlHeight,
    paddingVertical: spacing.s,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
