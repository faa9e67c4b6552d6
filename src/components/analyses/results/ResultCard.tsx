import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { type Analysis, getResultCardContent } from '@/helpers/analyses/analysis';
import { formatRowCaption, getSpaceFields } from '@/helpers/analyses/chartLayout';
import { formatLength } from '@/helpers/analyses/quantity';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ResultSections } from './ResultSections';
import { InputsLayout } from '../chart/InputsLayout';
import { SpaceGrid } from '../chart/SpaceGrid';
import { ValueChart } from '../chart/ValueChart';

/** A saved analysis: its stored results, its inputs, the method version and the disclaimer. */
export function ResultCard({ analysis }: { analysis: Analysis }): ReactNode {
  const localizer = useLocalizer();
  const { method, results, values } = analysis;
  const { mainSections, detailSections, footnote } = getResultCardContent(localizer, analysis);
  const hasSpaceResults =
    method.getQuadrantResult !== undefined &&
    getSpaceFields(method.fields).some(({ id }) => values.lengthsMm[id]);

  return (
    <>
      <ResultSections sections={mainSections} />
      <InputsLayout
        fields={method.fields}
        isSpaceGridFirst={hasSpaceResults}
        toothChart={
          <ValueChart
            fields={method.fields}
            flaggedTeeth={method.getFlaggedTeeth?.(results)}
            getQuantity={({ id }) => ({ value: values.lengthsMm[id], unit: 'mm' })}
            getCaption={(row) => formatRowCaption(localizer, row, values.lengthsMm)}
          />
        }
        spaceGrid={
          <SpaceGrid
            method={method}
            results={results}
            renderSpace={(field) => (
              <AppText isNumeric weight="semibold">
                {formatLength(localizer, values.lengthsMm[field.id])}
              </AppText>
            )}
          />
        }
      />
      <ResultSections sections={detailSections} />
      <AppText variant="caption" color="textMuted" className="px-1">
        {footnote}
      </AppText>
    </>
  );
}
