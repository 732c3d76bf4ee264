import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * A tinted message that screen readers announce, with an optional action below it.
 *
 * @param {object} props
 * @param {import('../theme/themes').Tone} [props.tone]
 * @param {string} [props.icon] Defaults to the tone's icon.
 */
export function Notice({ tone = 'neutral', icon, title, message, actionLabel, onAction, style }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];
  useAnnouncement([title, message].filter(Boolean).join('\n'));

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} color={foreground} />
      <View style={styles.content}>
        <View accessible role={tone === 'error' ? 'alert' : 'status'}>
          {Boolean(title) && (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {Boolean(actionLabel) && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.control,
  },
  content: { flex: 1, paddingVertical: spacing.s },
  // The negative margin cancels the padding, which only enlarges the touch target.
  action: { marginVertical: -spacing.s, paddingVertical: spacing.s + 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
