import type { ReactNode } from 'react';

import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { getSpaceFields } from '@/helpers/analyses/chartLayout';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { FieldMessages } from './FieldMessages';
import { LengthInput } from './LengthInput';
import { useResultReveal } from './useResultReveal';
import { SpaceGrid } from '../chart/SpaceGrid';

export function SpaceInputs(): ReactNode {
  const localizer = useLocalizer();
  const { isTablet } = useWindowLayout();
  const method = useAnalysisForm((state) => state.method);
  const results = useAnalysisForm((state) => state.results);
  const activeSpace = useAnalysisForm(({ activeField }) =>
    activeField?.kind === 'space' ? activeField : undefined,
  );
  const quadrantsRef = useResultReveal({ isEnabled: method.getQuadrantResult !== undefined });
  return (
    <SpaceGrid
      method={method}
      results={results}
      activeSpace={activeSpace}
      quadrantsRef={quadrantsRef}
      isWide={isTablet}
      instructions={method.getSpaceInstructions?.(localizer)}
      renderSpace={(field) => <LengthInput field={field} />}
    >
      <FieldMessages fields={getSpaceFields(method.fields)} />
    </SpaceGrid>
  );
}
