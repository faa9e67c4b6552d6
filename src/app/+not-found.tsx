import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/shell/NotFoundState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
