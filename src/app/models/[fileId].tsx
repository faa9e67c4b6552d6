import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModelViewerScreen } from '@/components/modelViewer/ModelViewerScreen';

export default function ModelRoute(): ReactNode {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <ModelViewerScreen fileId={fileId} />;
}
