import { Image } from 'expo-image';
import { useState } from 'react';

import { getTileShape, logoColors, useTheme } from '../theme';

import { Avatar } from './Avatar';

function getLogoColor(name) {
  const hash = Array.from(name).reduce(
    (sum, character, index) => sum + character.codePointAt(0) * (index + 1),
    0,
  );
  return logoColors[hash % logoColors.length];
}

/** A business's logo, or its initials when it has none or the image does not load. */
export function BusinessLogo({ business, size = 44 }) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const { name, logoUrl } = business;

  if (!logoUrl || logoUrl === failedUrl) {
    return (
      <Avatar
        name={name}
        tone="brand"
        size={size}
        style={[getTileShape(size), { backgroundColor: getLogoColor(name) }]}
      />
    );
  }

  return (
    <Image
      source={{ uri: logoUrl }}
      recyclingKey={logoUrl}
      accessibilityLabel=""
      onError={() => setFailedUrl(logoUrl)}
      style={[getTileShape(size), { backgroundColor: colors.paper }]}
    />
  );
}
