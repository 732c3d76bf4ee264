import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useRaisedBrightness } from '../../hooks/bookings/useRaisedBrightness';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { formatCheckinCode } from '../../utils/bookings/bookingText';
import { Text } from '../Text';

/** A check-in `code` as a QR code and as text. The display brightens while it shows. */
export function CheckinCode({ code }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useRaisedBrightness();

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label="Check-in QR code" style={styles.quietZone}>
        <QRCode
          value={code}
          size={147}
          ecl="H"
          color={colors.onPaper}
          backgroundColor={colors.paper}
        />
      </View>
      <Text selectable variant="display" align="center" style={styles.code}>
        {formatCheckinCode(code)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        Show this at the front desk
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center' },
  // Scanners need a light margin of four modules, also on the dark theme.
  quietZone: { padding: 28, borderRadius: radius.control, backgroundColor: colors.paper },
  code: { marginTop: spacing.xs, fontSize: 27, letterSpacing: 3 },
}));
