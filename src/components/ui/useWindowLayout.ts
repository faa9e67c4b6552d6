import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/tokens/layout';

interface WindowLayout {
  /** Two columns fit: a tablet in either orientation, or a phone in landscape. */
  isWide: boolean;
  /** Two columns fit beside the side tabs: a tablet in landscape. */
  isExpanded: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Wide and not short: a tablet in either orientation. */
  isTablet: boolean;
  /** The device's text size is so large that dense rows must reflow. */
  isTextEnlarged: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= BREAKPOINTS.mediumWidth;
  const isShort = height < BREAKPOINTS.regularHeight && width > height;
  return {
    isWide,
    isExpanded: width >= BREAKPOINTS.expandedWidth,
    isShort,
    isTablet: isWide && !isShort,
    isTextEnlarged: fontScale > BREAKPOINTS.regularFontScale,
  };
}
