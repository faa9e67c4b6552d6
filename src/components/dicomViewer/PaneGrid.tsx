import { lazy, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CanvasBoundary } from '@/components/viewer/CanvasBoundary';
import { useLocalizer } from '@/i18n/useLocalizer';
import { layOutPanes } from '@/rendering/volume/layOutPanes';

import { SceneLoadStatus } from './SceneLoadStatus';
import { SlicePane } from './SlicePane';
import type { ToolProps } from './toolProps';

const SliceCanvas = lazy(() => import('./SliceCanvas'));

/** One canvas draws all panes, because GL views share no textures. */
export function PaneGrid(props: ToolProps): ReactNode {
  const { view } = props;
  const { t } = useLocalizer();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const frames = layOutPanes(size, view.visiblePanes.length);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      className="flex-1"
    >
      <CanvasBoundary>
        <SliceCanvas view={view} origins={frames} />
      </CanvasBoundary>
      {view.visiblePanes.map((pane, index) => (
        <SlicePane {...props} key={pane.name} pane={pane} frame={frames[index]} />
      ))}
      <SceneLoadStatus store={view.loadStore} label={t('dicomViewer:loading')} />
    </View>
  );
}
