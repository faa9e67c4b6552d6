import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { type Analysis, getResultCardContent } from '@/helpers/analyses/analysis';
import { formatRowCaption } from '@/helpers/analyses/chartLayout';
import { formatLength } from '@/helpers/analyses/quantity';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ResultSections } from './ResultSections';
import { ChartArrangement } from '../chart/ChartArrangement';
import { SpaceGrid } from '../chart/SpaceGrid';
import { ValueChart } from '../chart/ValueChart';
import { MethodTopics } from '../MethodTopics';

/** A saved analysis: its stored results, its inputs, the method's norm and version, and the disclaimer. */
export function ResultCard({ analysis }: { analysis: Analysis }): ReactNode {
  const localizer = useLocalizer();
  const { isWide } = useWindowLayout();
  const { method, results, values } = analysis;
  const { mainSections, detailSections, footnote } = getResultCardContent(localizer, analysis);

  return (
    <>
      <ResultSections sections={mainSections} />
      <SpaceGrid
        method={method}
        results={results}
        isWide={isWide}
        renderSpace={(field) => (
          <AppText isNumeric weight="semibold">
            {formatLength(localizer, values.lengthsMm[field.id])}
          </AppText>
        )}
      />
      <ChartArrangement
        fields={method.fields}
        toothChart={
          <ValueChart
            fields={method.fields}
            flaggedTeeth={method.getFlaggedTeeth?.(results)}
            getQuantity={({ id }) => ({ value: values.lengthsMm[id], unit: 'mm' })}
            getCaption={(row) => formatRowCaption(localizer, row, values.lengthsMm)}
          />
        }
        renderResults={(isBesideChart) => (
          <ResultSections sections={detailSections} isBesideChart={isBesideChart} />
        )}
      />
      <Card className="gap-2.5">
        <AppText role="heading" weight="semibold" color="textMuted">
          {localizer.t('analyses:result.about')}
        </AppText>
        <MethodTopics type={analysis.type} topics={['norm', 'source']} textVariant="caption" />
      </Card>
      <AppText variant="caption" color="textMuted" className="px-1">
        {footnote}
      </AppText>
    </>
  );
}
