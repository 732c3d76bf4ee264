import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { formatTime } from '../../utils/dateTime';
import { getSessionState } from '../../utils/schedule/sessionState';
import { describeSessionPrice } from '../../utils/schedule/sessionText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VARIANTS_BY_STATE = {
  open: { background: 'surface', foreground: 'text', border: 'border' },
  full: {
    label: 'Waitlist',
    background: 'background',
    foreground: 'textSecondary',
    border: 'border',
    borderStyle: 'dashed',
  },
  booked: { label: 'Booked', background: 'successContainer', foreground: 'onSuccessContainer' },
  held: { label: 'Held', background: 'accentContainer', foreground: 'onAccentContainer' },
  offered: { label: 'Your turn', background: 'accentContainer', foreground: 'onAccentContainer' },
  waiting: { label: 'Waiting', background: 'infoContainer', foreground: 'onInfoContainer' },
};

/** One start time of a resource, with its price or the reason that it cannot be booked. */
export const TimeSlot = memo(function TimeSlot({ session, onOpen }) {
  const { colors } = useTheme();
  const { formatCompactMoney } = useMoneyFormat();
  const variant = VARIANTS_BY_STATE[getSessionState(session)];
  const { label, background, foreground, border = background, borderStyle = 'solid' } = variant;
  const time = formatTime(session.startsAt);
  const caption = label
    ? { value: label, color: foreground }
    : describeSessionPrice(session, formatCompactMoney);

  return (
    <Touchable
      aria-label={`${time}, ${caption.value}, ${session.resourceName}`}
      onPress={() => onOpen(session)}
      style={[
        styles.slot,
        { backgroundColor: colors[background], borderColor: colors[border], borderStyle },
      ]}
    >
      <Text variant="label" color={foreground}>
        {time}
      </Text>
      <Text variant="small" color={caption.color ?? 'textSecondary'} align="center">
        {caption.value}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.controlHeight,
    padding: spacing.xxs,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
});
