import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import type { Scan } from '@/domain/scan/scan';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ScanPickerProps {
  label: string;
  scans: Scan[];
  selectedScan?: Scan;
  onSelect: (scan: Scan) => void;
}

export function ScanPicker({ label, scans, selectedScan, onSelect }: ScanPickerProps): ReactNode {
  const { formatDate } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {scans.map((scan) => {
        const isSelected = scan.id === selectedScan?.id;
        return (
          <PressableCard
            key={scan.id}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(scan)}
            className="py-2"
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
            <View className="flex-1">
              <AppText weight="semibold" numberOfLines={2}>
                {scan.displayName}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {formatDate(scan.importedAt)}
              </AppText>
            </View>
          </PressableCard>
        );
      })}
    </View>
  );
}
