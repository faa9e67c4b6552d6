import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactNode, useState } from 'react';

import { NewAnalysisButton } from '@/components/analyses/NewAnalysisButton';
import { PageScrollView } from '@/components/analyses/PageScrollView';
import { QueryContent } from '@/components/shell/QueryContent';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TitleBar } from '@/components/ui/TitleBar';
import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import { readAnalysesOfType } from '@/helpers/analyses/analysis';
import { ANALYSIS_TYPES, type AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useAnalysisListQuery } from '@/hooks/analyses/analysisQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MethodComparison } from './MethodComparison';

function ComparisonContent({
  patientId,
  records,
}: {
  patientId: string;
  records: AnalysisRecord[];
}): ReactNode {
  const { t } = useLocalizer();
  const [selectedType, setSelectedType] = useState<AnalysisType>();
  const groups = ANALYSIS_TYPES.map((type) => ({
    type,
    analyses: readAnalysesOfType(records, type),
  })).filter(({ analyses }) => analyses.length >= 2);

  if (groups.length === 0) {
    return (
      <StatusMessage
        icon={GitCompareArrows}
        title={t('comparison:emptyTitle')}
        message={t('comparison:emptyMessage')}
      >
        <NewAnalysisButton patientId={patientId} />
      </StatusMessage>
    );
  }

  const group = groups.find(({ type }) => type === selectedType) ?? groups[0];
  return (
    <PageScrollView>
      {groups.length > 1 && (
        <ChipGroup
          label={t('comparison:method')}
          options={groups.map(({ type }) => ({ value: type, label: t(`analyses:${type}.name`) }))}
          value={group.type}
          onChange={setSelectedType}
        />
      )}
      <MethodComparison key={`${group.type}/${group.analyses.length}`} analyses={group.analyses} />
    </PageScrollView>
  );
}

export function ComparisonScreen({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const patientQuery = usePatientQuery(patientId);
  const listQuery = useAnalysisListQuery(patientId);
  return (
    <QueryScreen query={patientQuery}>
      {(patient) => (
        <Screen>
          <TitleBar
            title={t('comparison:title')}
            subtitle={patient.name}
            onBackPress={navigateBack}
          />
          <QueryContent query={listQuery}>
            {(records) => <ComparisonContent patientId={patientId} records={records} />}
          </QueryContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
