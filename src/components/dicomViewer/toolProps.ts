import type { PaneTool } from '@/hooks/dicomViewer/usePaneGestures';
import type { StudyView } from '@/hooks/dicomViewer/useStudyView';
import type { MeasurementTool } from '@/hooks/measurements/useMeasurementTool';

/** The state that the panes, the toolbar and the tool options share. */
export interface ToolProps {
  view: StudyView;
  tool: PaneTool;
  measurementTool: MeasurementTool;
}
