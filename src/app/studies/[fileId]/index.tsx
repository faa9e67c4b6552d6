import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DicomViewerScreen } from '@/components/dicomViewer/DicomViewerScreen';

export default function StudyRoute(): ReactNode {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <DicomViewerScreen fileId={fileId} />;
}
