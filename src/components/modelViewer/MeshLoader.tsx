import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ViewerBackdrop } from '@/components/viewer/ViewerBackdrop';
import { ViewerProgress } from '@/components/viewer/ViewerProgress';
import type { Mesh } from '@/domain/mesh/mesh';
import type { Scan } from '@/domain/scan/scan';
import { useMeshQuery } from '@/hooks/modelViewer/useMeshQuery';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';

interface MeshLoaderProps {
  scan: Scan;
  children: (mesh: Mesh) => ReactNode;
}

/** Renders the progress or the failure of loading `scan`, and then `children` with its mesh. */
export function MeshLoader({ scan, children }: MeshLoaderProps): ReactNode {
  const { t } = useLocalizer();
  const { query, fraction } = useMeshQuery(scan);
  if (query.data) return children(query.data);
  if (query.isError) {
    return (
      <ErrorState
        title={t('modelViewer:loadError.title')}
        message={t('modelViewer:loadError.message')}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <View className="flex-1">
      <ViewerBackdrop />
      <ViewerProgress
        label={t('modelViewer:loading')}
        fraction={fraction}
        onCancel={navigateBack}
      />
    </View>
  );
}
