import { Circle, G, Path } from 'react-native-svg';

/** A star in spotlights. */
export function EventShapes() {
  return (
    <G>
      <G fill="#FFFFFF" opacity=".06">
        <Path d="M335 128 210-10h70zM335 128 370-10h70zM335 128 170 270h90zM335 128l30 142h80z" />
      </G>
      <Path
        d="m335 86 13 27 29 4-21 21 5 29-26-14-26 14 5-29-21-21 29-4z"
        fill="#FFC55C"
        stroke="#FFC55C"
        strokeWidth="8"
        strokeLinejoin="round"
      />
      <G fill="#FFE7C2">
        <Circle cx="281" cy="84" r="4" />
        <Circle cx="384" cy="82" r="3" />
        <Circle cx="277" cy="165" r="3" />
        <Circle cx="382" cy="186" r="4" />
      </G>
    </G>
  );
}
