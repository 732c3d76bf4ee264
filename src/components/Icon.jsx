import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../theme';

/** A decorative icon, hidden from screen readers. `color` is the name of a colour token. */
export function Icon({ name, size = 22, color = 'link', style }) {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
