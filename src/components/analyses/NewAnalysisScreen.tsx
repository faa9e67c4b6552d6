import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/shell/NotFoundState';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { type AnalysisType, isAnalysisType } from '@/helpers/analyses/analysisMethods';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { AnalysisForm } from './form/AnalysisForm';

function PatientAnalysisForm({
  type,
  patientId,
}: {
  type: AnalysisType;
  patientId: string;
}): ReactNode {
  const query = usePatientQuery(patientId);
  return (
    <QueryScreen query={query}>
      {(patient) => <AnalysisForm type={type} patient={patient} />}
    </QueryScreen>
  );
}

interface NewAnalysisScreenProps {
  type?: string;
  /** Without it, the form is a quick analysis. */
  patientId?: string;
}

export function NewAnalysisScreen({ type, patientId }: NewAnalysisScreenProps): ReactNode {
  if (!isAnalysisType(type)) {
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  }
  if (!patientId) return <AnalysisForm type={type} />;
  return <PatientAnalysisForm type={type} patientId={patientId} />;
}
