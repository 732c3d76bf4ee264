import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A minor action shown as bold text, with a full-size touch target. */
export function TextLink({ label, color = 'link', isDisabled = false, style, ...touchableProps }) {
  return (
    <Touchable isDisabled={isDisabled} style={[styles.link, style]} {...touchableProps}>
      <Text variant="label" color={isDisabled ? 'textSecondary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
