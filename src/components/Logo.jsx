import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../assets/logo';
import { BRAND_COLOR } from '../utils/theme';

export default function Logo({ size = 88 }) {
  return (
    <Svg aria-hidden height={size} viewBox="14 14 80 80" width={size}>
      <Rect fill={BRAND_COLOR} height={80} rx={22} width={80} x={14} y={14} />
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke="white"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={LOGO_STROKE_WIDTH}
      />
    </Svg>
  );
}
