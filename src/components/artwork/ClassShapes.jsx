import { Circle, G, Path } from 'react-native-svg';

/** A figure in a yoga pose. */
export function ClassShapes() {
  return (
    <G>
      <G fill="#FFFFFF" opacity=".05">
        <Circle cx="335" cy="128" r="150" />
        <Circle cx="335" cy="128" r="112" />
        <Circle cx="335" cy="128" r="80" />
      </G>
      <Circle cx="335" cy="128" r="52" fill="#F28C28" />
      <G fill="none" stroke="#10284A" strokeWidth="7" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M306 117h58M335 117v21l-21 21M335 138l19 3v18" />
      </G>
      <Circle cx="335" cy="102" r="7.5" fill="#10284A" />
    </G>
  );
}
