import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PatientFormSheet } from '@/components/patients/PatientFormSheet';
import { PatientRow } from '@/components/patients/PatientRow';
import { QueryContent } from '@/components/shell/QueryContent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Patient } from '@/domain/patient/patient';
import { usePatientListQuery } from '@/hooks/patients/patientQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

interface PatientPickerSheetProps {
  onPick: (patient: Patient) => void;
  onCancel: () => void;
}

function PatientSearch({ onPick }: Pick<PatientPickerSheetProps, 'onPick'>): ReactNode {
  const { t } = useLocalizer();
  const [searchText, setSearchText] = useState('');
  const query = usePatientListQuery(searchText);
  const emptyMessage = searchText
    ? t('patients:list.noMatchMessage', { searchText })
    : t('patients:list.emptyTitle');

  return (
    <View className="min-h-52 gap-2">
      <SearchField
        label={t('patients:list.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query}>
        {(patients) =>
          patients.map((patient) => (
            <PatientRow
              key={patient.id}
              patient={patient}
              searchText={searchText}
              isSelected={false}
              onPress={() => onPick(patient)}
            />
          ))
        }
      </QueryContent>
      {query.data?.length === 0 && (
        <AppText color="textMuted" className="py-12 text-center">
          {emptyMessage}
        </AppText>
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('analyses:quick.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

/** Asks for an existing patient or a new one. */
export function PatientPickerSheet({ onPick, onCancel }: PatientPickerSheetProps): ReactNode {
  const { t } = useLocalizer();
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <PatientFormSheet onClose={() => setIsCreating(false)} onSaved={onPick} />;
  return (
    <Sheet title={t('analyses:quick.pickTitle')} onRequestClose={onCancel}>
      <Button
        variant="soft"
        icon={Plus}
        label={t('patients:form.createTitle')}
        onPress={() => setIsCreating(true)}
      />
      <PatientSearch onPick={onPick} />
    </Sheet>
  );
}
