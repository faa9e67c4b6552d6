import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { useAnalysisQuery } from '@/hooks/analyses/analysisQueries';

import { AnalysisForm } from './form/AnalysisForm';

export function EditAnalysisScreen({ analysisId }: { analysisId: string }): ReactNode {
  const query = useAnalysisQuery(analysisId);
  return (
    <QueryScreen query={query}>
      {({ analysis, patient }) => (
        <AnalysisForm
          key={analysis.id}
          type={analysis.type}
          patient={patient}
          analysis={analysis}
        />
      )}
    </QueryScreen>
  );
}
