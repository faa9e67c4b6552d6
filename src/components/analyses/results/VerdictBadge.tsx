import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Verdict } from '@/helpers/analyses/resultSection';

const STATUS_ICONS = { below: ArrowDown, within: Check, above: ArrowUp };

export function VerdictBadge({ label, tone, status }: Verdict): ReactNode {
  return <Badge label={label} tone={tone} icon={status && STATUS_ICONS[status]} />;
}
