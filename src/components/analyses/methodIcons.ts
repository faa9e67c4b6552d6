import type { LucideIcon } from 'lucide-react-native';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Table from 'lucide-react-native/icons/table-2';

import type { AnalysisType } from '@/helpers/analyses/analysisMethods';

export const METHOD_ICONS: Record<AnalysisType, LucideIcon> = {
  moyers: Ruler,
  bolton: Scale,
  wolford: Table,
  archLength: MoveHorizontal,
};
