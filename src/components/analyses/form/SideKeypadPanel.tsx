import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';

import { ActiveFieldDetail } from './ActiveFieldDetail';
import { FormStatus } from './FormStatus';
import { Keypad } from './Keypad';

const SCROLL_PROPS = { keyboardShouldPersistTaps: 'always', alwaysBounceVertical: false } as const;

/** The keypad beside the form, in a landscape window. */
export function SideKeypadPanel(): ReactNode {
  const { isShort } = useWindowLayout();
  if (isShort) {
    return (
      <Card className="mb-1 mr-4 w-[280px] p-0">
        <ScrollView {...SCROLL_PROPS} contentContainerClassName="grow justify-between gap-1 p-2">
          <FormStatus />
          <Keypad isCompact />
        </ScrollView>
      </Card>
    );
  }
  return (
    <Card className="mb-4 mr-4 w-[300px] gap-3">
      <FormStatus />
      <ScrollView
        {...SCROLL_PROPS}
        className="flex-1"
        contentContainerClassName="grow items-center justify-center gap-3"
      >
        <ActiveFieldDetail />
      </ScrollView>
      <Keypad isCompact={false} />
    </Card>
  );
}
