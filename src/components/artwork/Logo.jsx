import Svg, { Path } from 'react-native-svg';

/** The Passfold ticket mark, `size` points high. */
export function Logo({ size = 36 }) {
  return (
    <Svg aria-hidden width={(size * 44) / 60} height={size} viewBox="26 18 44 60">
      <Path
        d="M32 18h23l15 15v16a5 5 0 0 0 0 10v13a6 6 0 0 1-6 6H32a6 6 0 0 1-6-6V59a5 5 0 0 0 0-10V24a6 6 0 0 1 6-6z"
        fill="#F28C28"
      />
      <Path d="M55 18l15 15H60a5 5 0 0 1-5-5z" fill="#FFD9AE" />
      <Path
        d="m39 53 7 7 12-14"
        fill="none"
        stroke="#10284A"
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
