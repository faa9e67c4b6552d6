import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/tokens/layout';

interface WindowLayout {
  /** Two columns fit: a tablet in either orientation, or a phone in landscape. */
  isWide: boolean;
  /** Two columns fit beside the side tabs: a tablet in landscape. */
  isExpanded: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The device's text size is so large that dense rows must reflow. */
  isTextEnlarged: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= BREAKPOINTS.mediumWidth,
    isExpanded: width >= BREAKPOINTS.expandedWidth,
    isShort: height < BREAKPOINTS.regularHeight && width > height,
    isTextEnlarged: fontScale > BREAKPOINTS.regularFontScale,
  };
}
