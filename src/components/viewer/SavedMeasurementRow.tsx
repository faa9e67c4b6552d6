import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import type { Measurement } from '@/domain/measurement/measurement';
import { formatMeasurementLabel } from '@/helpers/formatMeasurementLabel';
import { joinDetails } from '@/helpers/joinDetails';
import {
  useDeleteMeasurementMutation,
  useSaveMeasurementMutation,
} from '@/hooks/measurements/measurementQueries';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

interface SavedMeasurementRowProps {
  measurement: Measurement;
  detail?: string;
  onShowPress: () => void;
}

export function SavedMeasurementRow({
  measurement,
  detail,
  onShowPress,
}: SavedMeasurementRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMm, formatDate } = localizer;
  const { requestConfirmation, showErrorToast } = useDialogs();
  const saveMutation = useSaveMeasurementMutation();
  const deleteMutation = useDeleteMeasurementMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, fieldId, distanceMm, createdAt } = measurement;
  const label = formatMeasurementLabel(localizer, measurement);

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('viewer:saved.deleteTitle'),
      message: t('viewer:saved.deleteMessage', {
        label,
        distance: joinDetails([formatMm(distanceMm), detail]),
      }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, { onError: () => showErrorToast(t('common:deleteError')) });
  }

  return (
    <Card className="flex-row items-center p-0 pr-1">
      <Pressable
        role="button"
        accessibilityHint={t('viewer:saved.showHint')}
        onPress={onShowPress}
        className="flex-1 px-3 py-2.5 active:opacity-70"
      >
        <AppText weight="semibold" numberOfLines={2}>
          {label}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText isNumeric weight="semibold" color="primary">
            {formatMm(distanceMm)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDate(createdAt)}
          </AppText>
        </View>
        {Boolean(detail) && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </Pressable>
      {fieldId === null && (
        <Button
          isIconOnly
          variant="plain"
          icon={Pencil}
          label={t('viewer:saved.rename', { label })}
          onPress={() => setIsRenaming(true)}
        />
      )}
      <Button
        isIconOnly
        variant="plain"
        icon={Trash}
        label={t('viewer:saved.delete', { label })}
        onPress={handleDeletePress}
      />
      {isRenaming && (
        <TextPromptSheet
          title={t('viewer:saved.renameTitle')}
          label={t('viewer:measure.label')}
          initialText={label}
          onSave={(text) => saveMutation.mutateAsync({ ...measurement, label: text })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
