import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { color, tone } from '@/constants/theme';
import { Fan } from './Fan';

export function Blocks({ transform }) {
  return (
    <G transform={transform}>
      <Rect x={15} y={0} width={28} height={28} rx={6} fill={color.button} />
      <Rect x={0} y={31} width={28} height={28} rx={6} fill={color.sky} />
      <Rect x={31} y={31} width={28} height={28} rx={6} fill={color.lilac} />
    </G>
  );
}

export function Sprout({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M24 52C2 42-2 18 6 2c16 12 22 30 18 50Z" fill={color.leaf} />
      <Path d="M24 52c-2-24 10-38 28-42 3 22-6 38-28 42Z" fill={color.leaf} />
      <Path d="M4 51h40l-6 34H10Z" fill={color.lilac} />
    </G>
  );
}

/** A classroom door ajar under its transom, with a chart growing inside. */
export function Doorway({ height }) {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 360 300">
      <Circle cx={42} cy={40} r={26} fill={color.white} opacity={0.12} />
      <Circle cx={318} cy={98} r={40} fill={color.white} opacity={0.12} />
      <Fan transform="translate(101 6) scale(1.58)" />
      <Rect x={104} y={84} width={152} height={192} rx={6} fill={color.deepPurple} />
      <Rect x={113} y={96} width={134} height={180} fill={tone.amber.tint} />
      <Path d="M113 96l38 16v180l-38-16Z" fill={color.button} />
      <Circle cx={142} cy={202} r={4} fill={color.gold} />
      <Rect x={161} y={224} width={21} height={44} rx={7} fill={color.plum} />
      <Rect x={188} y={192} width={21} height={76} rx={7} fill={color.purple} />
      <Rect x={215} y={152} width={21} height={116} rx={7} fill={tone.green.fill} />
      <Blocks transform="translate(32 218)" />
      <Sprout transform="translate(278 192)" />
    </Svg>
  );
}
