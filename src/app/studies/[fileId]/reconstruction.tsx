import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReconstructionScreen } from '@/components/reconstruction/ReconstructionScreen';

export default function ReconstructionRoute(): ReactNode {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <ReconstructionScreen fileId={fileId} />;
}
