import Svg, { G, Path } from 'react-native-svg';
import { color, PANES } from '@/constants/theme';

const OUTLINES = [
  'M50 50H4A46 46 0 0 1 17.5 17.5Z',
  'M50 50 17.5 17.5A46 46 0 0 1 50 4Z',
  'M50 50V4A46 46 0 0 1 82.5 17.5Z',
  'M50 50 82.5 17.5A46 46 0 0 1 96 50Z',
];

/** The window over the door, 100 wide and 54 high, for use inside a drawing. */
export function Fan({ transform }) {
  return (
    <G transform={transform} stroke={color.deepPurple} strokeWidth={4.5} strokeLinejoin="round">
      {PANES.map((fill, pane) => (
        <Path key={fill} d={OUTLINES[pane]} fill={fill} />
      ))}
      <Path d="M38 50A12 12 0 0 1 62 50Z" fill={color.deepPurple} />
    </G>
  );
}

export function Logo({ width }) {
  return (
    <Svg aria-hidden width={width} height={width * 0.54} viewBox="0 0 100 54">
      <Fan />
    </Svg>
  );
}
