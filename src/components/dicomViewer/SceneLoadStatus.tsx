import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ViewerProgress } from '@/components/viewer/ViewerProgress';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import type { SceneLoadStore } from '@/stores/sceneLoadStore';

import { StudyErrorState } from './StudyErrorState';

/** Covers its siblings with the progress or the failure of an upload. Cancel leaves the screen. */
export function SceneLoadStatus({
  store,
  label,
}: {
  store: SceneLoadStore;
  label: string;
}): ReactNode {
  const { status, fraction, retryCount } = useStore(store);
  if (status === 'ready') return null;
  if (status === 'loading') {
    return <ViewerProgress label={label} fraction={fraction} onCancel={navigateBack} />;
  }
  return (
    <View className="absolute inset-0 bg-background">
      <StudyErrorState onRetry={() => store.setState({ retryCount: retryCount + 1 })} />
    </View>
  );
}
