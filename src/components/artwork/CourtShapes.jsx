import { Circle, G, Path, Rect } from 'react-native-svg';

/** A ball over court lines. */
export function CourtShapes() {
  return (
    <G>
      <G transform="rotate(24 340 130)" fill="none" stroke="#FFFFFF" strokeWidth="3" opacity=".22">
        <Rect x="262" y="-30" width="170" height="320" rx="3" />
        <Path d="M262 40h170M262 220h170M347 40v180" />
        <Path d="M250 130h194" strokeDasharray="4 5" strokeWidth="6" />
      </G>
      <Circle cx="335" cy="128" r="38" fill="#DDF25C" />
      <Path
        d="M309 101c17 14 17 40 0 54M361 101c-17 14-17 40 0 54"
        transform="rotate(28 335 128)"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="4"
      />
    </G>
  );
}
