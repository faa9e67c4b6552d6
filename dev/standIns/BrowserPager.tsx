import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PagerProps } from '@/interfaces/NativeComponents';

export function BrowserPager({ pageIndex, children }: PagerProps): ReactNode {
  return <View style={{ flex: 1 }}>{children[pageIndex]}</View>;
}
