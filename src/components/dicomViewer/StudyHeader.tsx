import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { formatPersonName } from '@/domain/dicom/patientIdentity';
import { joinDetails } from '@/helpers/joinDetails';
import { formatReconstructionError } from '@/helpers/studies/studyText';
import type { Study } from '@/hooks/dicomViewer/seriesQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';

interface StudyHeaderProps {
  study: Study;
  onReconstructionPress: () => void;
  children: ReactNode;
}

/** The study's own patient name and date, `children`, and the 3D button. */
export function StudyHeader({
  study,
  onReconstructionPress,
  children,
}: StudyHeaderProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { mediaFile, series } = study;
  const { patientName, studyDate } = series.details;
  const sliceCount = series.slices.length;
  const disabledReason = formatReconstructionError(localizer, series);

  return (
    <TitleBar
      title={mediaFile.displayName}
      maxTitleLineCount={1}
      subtitle={joinDetails([
        patientName && formatPersonName(patientName),
        studyDate && formatDate(studyDate),
        sliceCount > 1 ? t('files:row.sliceCount', { count: sliceCount }) : t('files:type.image'),
      ])}
      onBackPress={navigateBack}
    >
      {children}
      {disabledReason !== null && (
        <AppText variant="micro" color="textMuted" className="max-w-20 text-right">
          {disabledReason}
        </AppText>
      )}
      <Button
        icon={disabledReason === null ? Box : undefined}
        label={t('reconstruction:open')}
        accessibilityHint={disabledReason ?? undefined}
        isDisabled={disabledReason !== null}
        onPress={() => onReconstructionPress()}
        className="px-3"
      />
    </TitleBar>
  );
}
