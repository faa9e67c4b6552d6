import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ValueChart } from '@/components/analyses/chart/ValueChart';
import { ResultSections } from '@/components/analyses/results/ResultSections';
import { Banner } from '@/components/ui/Banner';
import type { Analysis } from '@/helpers/analyses/analysis';
import { getToothFields } from '@/helpers/analyses/chartLayout';
import {
  compareInputs,
  compareResults,
  getFieldChange,
  hasFieldChanged,
} from '@/helpers/analyses/compareAnalyses';
import { useLocalizer } from '@/i18n/useLocalizer';

import { AnalysisSelector } from './AnalysisSelector';

/** `analyses` are two or more of one method, newest first. The two newest are compared at first. */
export function MethodComparison({ analyses }: { analyses: Analysis[] }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [selectedIds, setSelectedIds] = useState([analyses[0].id, analyses[1].id]);
  const [later, earlier] = analyses.filter(({ id }) => selectedIds.includes(id));
  const pair = { earlier, later };
  const { fields } = later.method;
  const changedFields = getToothFields(fields).filter((field) => hasFieldChanged(pair, field));

  function renderSelector(label: string, value: Analysis, counterpart: Analysis): ReactNode {
    return (
      <AnalysisSelector
        label={label}
        value={value}
        options={analyses.filter((analysis) => analysis !== counterpart)}
        onChange={(analysis) => setSelectedIds([analysis.id, counterpart.id])}
      />
    );
  }

  return (
    <>
      <View className="flex-row gap-3">
        {renderSelector(t('comparison:earlier'), earlier, later)}
        {renderSelector(t('comparison:later'), later, earlier)}
      </View>
      {earlier.methodVersion !== later.methodVersion && (
        <Banner tone="warning" message={t('comparison:versionWarning')} />
      )}
      <ResultSections sections={[compareResults(localizer, pair)]} />
      <ValueChart
        fields={fields}
        flaggedTeeth={changedFields.map(({ fdi }) => fdi)}
        flagHighlight="active"
        getQuantity={(field) => getFieldChange(pair, field)}
        getCaption={({ arch }) =>
          t('comparison:chartCaption', { arch: t(`analyses:arch.${arch}`) })
        }
      />
      <ResultSections sections={[compareInputs(localizer, pair)]} />
    </>
  );
}
