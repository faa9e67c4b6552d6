import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { PATIENT_LIMITS, patientFormSchema } from '@/domain/patient/patientForm';
import type { PendingConflict } from '@/hooks/backup/useRestore';
import { useLocalizer } from '@/i18n/useLocalizer';

function ChartNumberForm({ onResolve }: Pick<PendingConflict, 'onResolve'>): ReactNode {
  const { t } = useLocalizer();
  const [text, setText] = useState('');
  const { success: isValid, data: chartNumber = null } =
    patientFormSchema.shape.chartNumber.safeParse(text);
  return (
    <>
      <TextField
        label={t('backup:conflict.label')}
        placeholder={t('patients:form.optional')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={isValid ? undefined : t('patients:errors.chartNumberTooLong', PATIENT_LIMITS)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('backup:conflict.skip')}
          onPress={() => onResolve(null)}
          className="grow"
        />
        <Button
          label={t('backup:conflict.confirm')}
          isDisabled={!isValid}
          onPress={() => onResolve({ chartNumber })}
          className="grow"
        />
      </View>
    </>
  );
}

export function ChartNumberConflictSheet({
  archivedPatient,
  existingPatient,
  onResolve,
}: PendingConflict): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet
      title={t('backup:conflict.title')}
      canSwipeToClose={false}
      onRequestClose={() => onResolve(null)}
    >
      <AppText color="textMuted">
        {t('backup:conflict.message', {
          chartNumber: existingPatient.chartNumber,
          existingName: existingPatient.name,
          archivedName: archivedPatient.name,
        })}
      </AppText>
      <ChartNumberForm key={archivedPatient.id} onResolve={onResolve} />
    </Sheet>
  );
}
