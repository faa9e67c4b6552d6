import { clsx } from 'clsx';
import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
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
  const { isWide } = useWindowLayout();
  const { mediaFile, series } = study;
  const { patientName, studyDate } = series.details;
  const sliceCount = series.slices.length;
  const disabledReason = formatReconstructionError(localizer, series);
  const reasonText = disabledReason !== null && (
    <AppText
      variant="micro"
      color="textMuted"
      className={clsx('shrink text-right', isWide && 'max-w-28')}
    >
      {disabledReason}
    </AppText>
  );

  return (
    <>
      <TitleBar
        isFileTitle
        title={mediaFile.displayName}
        subtitle={
          joinDetails([
            sliceCount > 1 && t('files:row.sliceCount', { count: sliceCount }),
            studyDate && formatDate(studyDate),
            patientName && formatPersonName(patientName),
          ]) || undefined
        }
        onBackPress={navigateBack}
      >
        {children}
        {isWide && reasonText}
        <Button
          icon={Box}
          label={t('reconstruction:open')}
          accessibilityHint={disabledReason ?? undefined}
          isDisabled={disabledReason !== null}
          onPress={() => onReconstructionPress()}
          className="px-3"
        />
      </TitleBar>
      {!isWide && reasonText && (
        <View className="-mt-2 flex-row justify-end gap-1.5 px-4 pb-2">
          <AppText variant="micro" weight="bold" color="textMuted">
            {t('reconstruction:open')}
          </AppText>
          {reasonText}
        </View>
      )}
    </>
  );
}
