export { logoColors } from './colors';
export { ColorSchemeProvider } from './ColorSchemeProvider';
export { createThemedStyles } from './createThemedStyles';
export { getTileShape, radius, sizes, spacing } from './layout';
export { fontAssets, textStyles, verbatimTextStyle } from './typography';
export { useNavigationColors } from './useNavigationColors';
export { useTheme } from './useTheme';
