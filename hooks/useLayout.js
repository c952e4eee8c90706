import { useWindowDimensions } from 'react-native';
import { breakpoint, space } from '@/constants/theme';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const hasRail = width >= breakpoint.sideRail;
  const twoColumns = width >= breakpoint.twoColumns;
  return {
    hasRail,
    twoColumns,
    // Large system text makes any phone a narrow one.
    narrow: width / fontScale < breakpoint.narrow,
    largeText: fontScale > 1.3,
    cardColumns: 1 + Number(twoColumns) + Number(width >= breakpoint.threeColumns),
    gutter: hasRail ? space.xl : space.lg,
  };
}
