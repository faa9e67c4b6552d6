import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  type AnalysisField,
  CONTRALATERAL_TOLERANCE_MM,
  createToothField,
  getFieldRange,
  type SpaceField,
  type ToothField,
} from '@/domain/analysis/analysisField';
import { getContralateralTooth, isRightTooth } from '@/domain/dentition/tooth';
import { getToothFields } from '@/helpers/analyses/chartLayout';
import { formatFieldList, formatRangeLimits } from '@/helpers/analyses/fieldText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm } from '@/providers/analysisFormContext';
import { type FieldIssue, selectFieldIssue } from '@/stores/analysisFormSelectors';

const ISSUE_ORDER: FieldIssue[] = ['notANumber', 'outOfRange', 'skipped', 'contralateralMismatch'];

/** A pair is listed with its left tooth only, so that quadrant rows do not report it twice. */
function listContralateralPairs(fields: AnalysisField[]): ToothField[] {
  return getToothFields(fields)
    .filter(({ fdi }) => !isRightTooth(fdi))
    .flatMap((field) => [createToothField(getContralateralTooth(field.fdi)), field]);
}

/** One message for each kind of issue that `fields` have. */
export function FieldMessages({ fields }: { fields: ToothField[] | SpaceField[] }): ReactNode {
  const localizer = useLocalizer();
  const issues = useAnalysisForm((state) => fields.map((field) => selectFieldIssue(state, field)));

  return ISSUE_ORDER.map((issue) => {
    const affectedFields = fields.filter((_field, index) => issues[index] === issue);
    const isMismatch = issue === 'contralateralMismatch';
    const listedFields = isMismatch ? listContralateralPairs(affectedFields) : affectedFields;
    if (listedFields.length === 0) return null;
    return (
      <Banner
        key={issue}
        tone={isMismatch ? 'warning' : 'danger'}
        message={localizer.t(`analyses:issue.${issue}`, {
          ...formatRangeLimits(localizer, getFieldRange(fields[0])),
          fields: formatFieldList(localizer, listedFields),
          tolerance: localizer.formatMm(CONTRALATERAL_TOLERANCE_MM),
        })}
      />
    );
  });
}
