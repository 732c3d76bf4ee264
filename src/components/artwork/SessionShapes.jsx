import { G, Path } from 'react-native-svg';

/** A kettlebell. */
export function SessionShapes() {
  return (
    <G>
      <G stroke="#FFFFFF" strokeWidth="26" opacity=".05">
        <Path d="M190 290 330-30M250 290 390-30M310 290 450-30M370 290 510-30" />
      </G>
      <Path
        d="M309 122c-14-50 62-50 48 0"
        fill="none"
        stroke="#BFE6EF"
        strokeWidth="12"
        strokeLinecap="round"
      />
      <Path d="M311 184a42 42 0 1 1 44 0z" fill="#F28C28" />
      <Path
        d="M305 146a29 29 0 0 1 15-23"
        fill="none"
        stroke="#FFD9AE"
        strokeWidth="5"
        strokeLinecap="round"
      />
    </G>
  );
}
