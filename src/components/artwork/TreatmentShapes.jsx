import { Ellipse, G, Path } from 'react-native-svg';

/** Stacked stones on water. */
export function TreatmentShapes() {
  return (
    <G>
      <G fill="none" stroke="#FFFFFF" strokeWidth="2" opacity=".14">
        <Ellipse cx="332" cy="178" rx="76" ry="16" />
        <Ellipse cx="332" cy="180" rx="112" ry="29" />
        <Ellipse cx="332" cy="183" rx="152" ry="44" />
      </G>
      <Ellipse cx="332" cy="162" rx="50" ry="19" fill="#B9AEF5" />
      <Ellipse cx="335" cy="130" rx="37" ry="15" fill="#DAD3FF" />
      <Ellipse cx="331" cy="105" rx="24" ry="11" fill="#F6F3FF" />
      <Path d="M331 92c-14-10-9-24 2-32 8 10 10 24-2 32z" fill="#F28C28" />
    </G>
  );
}
