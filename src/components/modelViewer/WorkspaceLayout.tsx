import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionBar, type BarAction } from '@/components/ui/ActionBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';

interface WorkspaceLayoutProps {
  actions: BarAction[];
  /** Floats at the bottom of the pane, so that it does not move the model as it changes. */
  floatingContent: ReactNode;
  /** Shown above the tools. */
  summary?: ReactNode;
  /** Replaces everything but the pane. */
  prompt: ReactNode;
  /** The pane. */
  children: ReactNode;
}

/** A model pane with its tools below it, or beside it on a phone in landscape. */
export function WorkspaceLayout(props: WorkspaceLayoutProps): ReactNode {
  const { isShort } = useWindowLayout();
  return (
    <View className={clsx('flex-1', isShort && 'flex-row')}>
      <View className="flex-1">
        {props.children}
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-2 items-center gap-2">
          {!props.prompt && props.floatingContent}
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        className={clsx('grow-0', isShort && 'max-w-64')}
        contentContainerClassName={clsx(
          'items-center gap-2 pb-3',
          isShort ? 'pl-2 pr-4' : 'px-4 pt-2',
        )}
      >
        {props.prompt || (
          <>
            {props.summary}
            <ActionBar
              actions={props.actions}
              isVertical={isShort}
              className={clsx(!isShort && 'w-full max-w-md gap-0.5')}
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}
