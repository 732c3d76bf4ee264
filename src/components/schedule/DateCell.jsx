import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { formatScheduleDate } from '../../utils/schedule/scheduleDates';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One day of the date strip. It names its month when that is not the month of `today`. */
export function DateCell({ date, today, width, isSelected, isBooked, isEmpty, onPress }) {
  const styles = useStyles();
  const isToday = date === today;
  const isCurrentMonth = formatScheduleDate(date, 'yM') === formatScheduleDate(today, 'yM');
  const captionColor = isSelected ? 'onBrandSecondary' : 'textSecondary';
  const dayColor = isEmpty ? 'textSecondary' : 'text';
  const labelParts = [
    isToday && 'Today',
    formatScheduleDate(date, 'EEEE d MMMM'),
    isBooked && 'you have a booking',
    isEmpty && 'nothing to book',
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell, { width }]}
    >
      <Text variant="caption" color={captionColor} numberOfLines={1}>
        {isToday ? 'Today' : formatScheduleDate(date, 'EEE')}
      </Text>
      <Text
        variant={isEmpty && !isSelected ? 'body' : 'headline'}
        color={isSelected ? 'onBrand' : dayColor}
        style={styles.day}
      >
        {formatScheduleDate(date, 'd')}
      </Text>
      <View style={styles.markers}>
        {isBooked && <View style={styles.dot} />}
        {!isCurrentMonth && (
          <Text variant="small" color={captionColor} style={styles.month}>
            {formatScheduleDate(date, 'MMM')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radius.control,
  },
  selectedCell: { backgroundColor: colors.brand },
  day: { lineHeight: 22 },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 14 },
  dot: { width: 6, height: 6, borderRadius: radius.chip, backgroundColor: colors.accent },
  month: { fontSize: 11, lineHeight: 14 },
}));
