import type { ReactNode } from 'react';

import { useTheme } from '@/components/ui/ThemeScope';
import { getToothDrawing, type ToothHighlight } from '@/helpers/analyses/toothDrawing';

import { DrawingView } from './DrawingView';

export interface ToothSilhouetteProps {
  fdi: number;
  highlight: ToothHighlight;
  height: number;
}

export function ToothSilhouette({ fdi, highlight, height }: ToothSilhouetteProps): ReactNode {
  const { colors } = useTheme();
  return <DrawingView drawing={getToothDrawing(fdi, highlight, colors)} height={height} />;
}
