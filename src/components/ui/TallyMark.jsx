import Svg, { Path } from 'react-native-svg';

const TALLY_PATH = 'M13 8V40 M20.5 8V40 M28 8V40 M35.5 8V40 M5 32L43 16';

/** The brand mark. `color` is a colour value, not the name of a theme colour. */
export function TallyMark({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={TALLY_PATH} fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
