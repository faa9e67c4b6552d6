import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  CONTRALATERAL_TOLERANCE_MM,
  getFieldRange,
  type SpaceField,
  type ToothField,
} from '@/domain/analysis/analysisField';
import { formatFieldList, formatRangeLimits } from '@/helpers/analyses/fieldText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';
import { type FieldIssue, selectFieldIssue } from '@/stores/analysisFormSelectors';

const ISSUE_ORDER: FieldIssue[] = ['notANumber', 'outOfRange', 'skipped', 'contralateralMismatch'];

/** One message for each kind of issue that `fields` have. */
export function FieldMessages({ fields }: { fields: ToothField[] | SpaceField[] }): ReactNode {
  const localizer = useLocalizer();
  const issues = useAnalysisForm((state) => fields.map((field) => selectFieldIssue(state, field)));

  return ISSUE_ORDER.filter((issue) => issues.includes(issue)).map((issue) => {
    const affectedFields = fields.filter((_field, index) => issues[index] === issue);
    return (
      <Banner
        key={issue}
        tone={issue === 'contralateralMismatch' ? 'warning' : 'danger'}
        message={localizer.t(`analyses:issue.${issue}`, {
          ...formatRangeLimits(localizer, getFieldRange(fields[0])),
          fields: formatFieldList(localizer, affectedFields),
          tolerance: localizer.formatMm(CONTRALATERAL_TOLERANCE_MM),
        })}
      />
    );
  });
}
