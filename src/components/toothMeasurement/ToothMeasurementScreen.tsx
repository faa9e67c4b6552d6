import { Redirect, router, useNavigation } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import type { ScanSource } from '@/domain/analysis/scanSource';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { Patient } from '@/domain/patient/patient';
import { readScans } from '@/domain/scan/scan';
import { type AnalysisType, getMethod, isAnalysisType } from '@/helpers/analyses/analysisMethods';
import { joinDetails } from '@/helpers/joinDetails';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';
import { useStartRunMutation } from '@/hooks/toothMeasurement/useStartRunMutation';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sendScanResult } from '@/stores/scanResultStore';

import { MeasuringRunView } from './MeasuringRunView';
import { ScanSetup } from './ScanSetup';

interface ToothMeasurementProps {
  type: AnalysisType;
  patient: Patient;
  mediaFiles: MediaFile[];
  fileId?: string;
}

function ToothMeasurement({ type, patient, mediaFiles, fileId }: ToothMeasurementProps): ReactNode {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { data: startedRun, mutateAsync: startRun } = useStartRunMutation(getMethod(type).fields);
  // A new orientation object would rebuild the arch guide and move the camera.
  const currentScans = useMemo(() => readScans(mediaFiles), [mediaFiles]);
  const patientId = patient.id;

  function handleUseWidths(sources: ScanSource[]): void {
    // The second tap of a double tap would also leave the form.
    if (!navigation.isFocused()) return;
    sendScanResult(patientId, sources);
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name.startsWith('analyses/')) router.back();
    else router.replace({ pathname: '/analyses/new', params: { type, patientId } });
  }

  if (startedRun) {
    // The current records include an orientation that was corrected during the run.
    const scans = startedRun.scans.map((scan) => {
      const { orientation } = (currentScans.find(({ id }) => id === scan.id) ?? scan).details;
      return { ...scan, details: { ...scan.details, orientation } };
    });
    return (
      <MeasuringRunView
        scans={scans}
        runStore={startedRun.runStore}
        methodName={t(`analyses:${type}.name`)}
        onUseWidths={handleUseWidths}
      />
    );
  }

  return (
    <Screen>
      <TitleBar
        title={t('toothMeasurement:title')}
        subtitle={joinDetails([t(`analyses:${type}.name`), patient.name])}
        onBackPress={navigateBack}
      />
      <ScanSetup
        patientId={patientId}
        mediaFiles={mediaFiles}
        preferredFileId={fileId}
        onStart={async (archScans) => void (await startRun(archScans))}
      />
    </Screen>
  );
}

export type ToothMeasurementParams = {
  type: string;
  patientId: string;
  /** The scan to suggest, with its opposing scan. */
  fileId?: string;
};

export function ToothMeasurementScreen({
  type,
  patientId,
  fileId,
}: ToothMeasurementParams): ReactNode {
  const patientQuery = usePatientQuery(patientId);
  const fileQuery = useMediaFileListQuery(patientId);
  if (!isAnalysisType(type)) return <Redirect href="/" />;
  return (
    <ViewerFrame>
      <QueryScreen query={patientQuery}>
        {(patient) => (
          <QueryScreen query={fileQuery}>
            {(mediaFiles) => (
              <ToothMeasurement
                type={type}
                patient={patient}
                mediaFiles={mediaFiles}
                fileId={fileId}
              />
            )}
          </QueryScreen>
        )}
      </QueryScreen>
    </ViewerFrame>
  );
}
