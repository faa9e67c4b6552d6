import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { FLOATING_BUTTON_INSET } from '@/components/ui/FloatingButton';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import type { Patient, PatientListItem } from '@/domain/patient/patient';
import { usePatientListQuery } from '@/hooks/patients/patientQueries';
import { useNextPageRequest } from '@/hooks/patients/useNextPageRequest';
import { usePatientDeletion } from '@/hooks/patients/usePatientDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientRow } from './PatientRow';

interface PatientListProps {
  selectedPatientId?: string;
  onPatientPress: (patient: Patient) => void;
}

export function PatientList({ selectedPatientId, onPatientPress }: PatientListProps): ReactNode {
  const { t } = useLocalizer();
  const [searchText, setSearchText] = useState('');
  const query = usePatientListQuery(searchText);
  const requestNextPage = useNextPageRequest(query);
  const requestDeletion = usePatientDeletion();

  function renderRow({ item: patient }: { item: PatientListItem }): ReactElement {
    return (
      // The key keeps an open swipe action from being recycled onto another patient.
      <SwipeToDelete
        key={patient.id}
        label={t('patients:delete.swipeAction', { name: patient.name })}
        onDeletePress={() => requestDeletion(patient)}
      >
        <PatientRow
          patient={patient}
          searchText={searchText}
          isSelected={patient.id === selectedPatientId}
          onPress={() => onPatientPress(patient)}
        />
      </SwipeToDelete>
    );
  }

  function renderPatients(patients: PatientListItem[]): ReactNode {
    if (patients.length === 0) {
      return (
        <StatusMessage
          icon={SearchX}
          title={t('patients:list.noMatchTitle')}
          message={t('patients:list.noMatchMessage', { searchText })}
        />
      );
    }
    return (
      <CardList
        data={patients}
        renderItem={renderRow}
        onEndReached={requestNextPage}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_INSET }}
      />
    );
  }

  return (
    <View className="flex-1 gap-3">
      <SearchField
        label={t('patients:list.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query}>{renderPatients}</QueryContent>
    </View>
  );
}
