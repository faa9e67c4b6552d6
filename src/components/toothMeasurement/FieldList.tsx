import { clsx } from 'clsx';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import { getToothType } from '@/domain/dentition/tooth';
import { formatFieldTitle } from '@/helpers/analyses/fieldText';
import type { FieldResult } from '@/helpers/toothMeasurement/fieldResults';
import { useLocalizer } from '@/i18n/useLocalizer';

export interface FieldListProps {
  results: FieldResult[];
  activeField: AnalysisField | null;
  onSelect: (field: AnalysisField) => void;
}

export function FieldList({ results, activeField, onSelect }: FieldListProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMm } = localizer;
  return (
    <View>
      {results.map(({ field, lengthMm, warning }) => {
        const isActive = field === activeField;
        const title = formatFieldTitle(localizer, field);
        const length = lengthMm === undefined ? undefined : formatMm(lengthMm);
        return (
          <Pressable
            key={field.id}
            role="button"
            aria-label={`${title}: ${length ?? t('toothMeasurement:notMeasured')}`}
            accessibilityHint={warning}
            onPress={() => onSelect(field)}
            className={clsx(
              'min-h-touch justify-center gap-1 rounded-control px-2.5 py-2 active:opacity-70',
              isActive && 'bg-warningSoft',
            )}
          >
            <View className="flex-row items-center gap-2">
              {field.kind === 'tooth' && (
                <AppText isNumeric weight="bold" className="mr-1">
                  {field.fdi}
                </AppText>
              )}
              <AppText variant="caption" color={isActive ? 'text' : 'textMuted'} className="flex-1">
                {field.kind === 'tooth' ? t(`analyses:tooth.${getToothType(field.fdi)}`) : title}
              </AppText>
              {warning !== undefined && <Icon icon={TriangleAlert} color="warning" size={16} />}
              <AppText isNumeric weight="semibold" color={length ? 'text' : 'textMuted'}>
                {length ?? '—'}
              </AppText>
            </View>
            {isActive && warning !== undefined && (
              <AppText variant="micro" color="warning">
                {warning}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
