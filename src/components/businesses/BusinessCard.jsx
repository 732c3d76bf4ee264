import { View } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatDayTime } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { BusinessLogo } from '../BusinessLogo';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

/** A linked business with the user's next booking there. */
export function BusinessCard({ business, isActive, onPress }) {
  const styles = useStyles();
  const now = useServerTime();
  const nextSession = business.nextBooking?.session;

  return (
    <Card onPress={onPress} style={isActive && styles.activeCard}>
      <ListRow
        leading={<BusinessLogo business={business} />}
        title={business.name}
        subtitle={joinDetails(business.town, business.memberTier)}
        trailing={
          isActive ? (
            <Icon name="check-circle" color="control" />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )
        }
        style={styles.summary}
      />
      <View style={styles.nextBooking}>
        <Icon
          name={nextSession ? 'calendar-check-outline' : 'calendar-blank-outline'}
          size={18}
          color="textSecondary"
        />
        {nextSession ? (
          <Text variant="caption" numberOfLines={2} style={styles.nextBookingText}>
            <Text variant="captionStrong">{formatDayTime(nextSession.startsAt, now)}</Text>
            {` · ${nextSession.title}`}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            Nothing booked
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  activeCard: { borderColor: colors.control },
  summary: { minHeight: 0, paddingVertical: 0 },
  nextBooking: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  nextBookingText: { flex: 1 },
}));
