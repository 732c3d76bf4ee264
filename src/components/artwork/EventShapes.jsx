import { Circle, G, Path } from 'react-native-svg';

/** A star in spotlights, which reach the edge of a card of any height. */
export function EventShapes() {
  return (
    <G>
      <G fill="#FFFFFF" opacity=".06">
        <Path d="M335 128-165-424h280zM335 128 475-424h280zM335 128-325 696h360zM335 128l120 568h320z" />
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
