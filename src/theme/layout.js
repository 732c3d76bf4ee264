export const spacing = { xxs: 4, xs: 8, s: 12, m: 16, l: 20, xl: 24, xxl: 32 };

export const radius = { chip: 999, tile: 14, control: 18, card: 24, hero: 30 };

export const sizes = {
  controlHeight: 54,
  minTouchTarget: 44,
  screenPadding: 20,
  tabBarHeight: 62,
};

/** Returns the style of a rounded square whose corners keep their proportion at any `size`. */
export function getTileShape(size) {
  return { width: size, height: size, borderRadius: Math.round(size * 0.31), overflow: 'hidden' };
}
