import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useSubmission } from '@/components/ui/useSubmission';
import { foldText } from '@/domain/patient/patientSearch';
import { usePatientCountQuery } from '@/hooks/patients/patientQueries';
import { useDeleteAllDataMutation } from '@/hooks/settings/storageQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

export function DeleteAllDataForm(): ReactNode {
  const { t } = useLocalizer();
  const { data: patientCount = 0 } = usePatientCountQuery();
  const deletion = useDeleteAllDataMutation();
  const { submit, isSubmitting, hasFailed } = useSubmission(() => deletion.mutateAsync());
  const [text, setText] = useState('');
  const word = t('settings:deleteAll.word');

  return (
    <>
      <AppText color="textMuted">{t('settings:deleteAll.message')}</AppText>
      {patientCount > 0 && (
        <Banner
          tone="warning"
          message={t('settings:deleteAll.patients', { count: patientCount })}
        />
      )}
      <TextField
        label={t('settings:deleteAll.prompt', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasFailed && <Banner tone="danger" message={t('settings:deleteAll.error')} />}
      <Button
        variant="danger"
        label={t('settings:deleteAll.confirm')}
        isDisabled={foldText(text.trim()) !== foldText(word)}
        isBusy={isSubmitting}
        onPress={() => submit()}
      />
    </>
  );
}
