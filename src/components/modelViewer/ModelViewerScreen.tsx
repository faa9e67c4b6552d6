import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { MeasureTeethButton } from '@/components/toothMeasurement/MeasureTeethButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { listOpposingScans, readScan, readScans, type Scan } from '@/domain/scan/scan';
import { joinDetails } from '@/helpers/joinDetails';
import { useMediaFileListQuery, useMediaFileQuery } from '@/hooks/files/mediaFileQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MeshLoader } from './MeshLoader';
import { ModelWorkspace } from './ModelWorkspace';
import { ScanSettingsSheet } from './ScanSettingsSheet';

function ModelViewer({ scan }: { scan: Scan }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { isWide } = useWindowLayout();
  const patient = usePatientQuery(scan.patientId).data;
  const mediaFiles = useMediaFileListQuery(scan.patientId).data ?? [];
  const [mode, setMode] = useState<'viewing' | 'settings' | 'orienting'>('viewing');
  const [opposingScanId, setOpposingScanId] = useState<string>();
  const opposingScans = listOpposingScans(scan, readScans(mediaFiles));
  const opposingScan = opposingScans.find(({ id }) => id === opposingScanId) ?? opposingScans[0];
  const { arch, orientation } = scan.details;
  const measureTeethButton = <MeasureTeethButton scan={scan} />;

  return (
    <Screen>
      <TitleBar
        isFileTitle
        title={scan.displayName}
        subtitle={joinDetails([formatDate(scan.importedAt), patient?.name])}
        onBackPress={navigateBack}
      >
        <Button
          isIconOnly
          variant="outline"
          icon={SlidersHorizontal}
          label={t('modelViewer:settings.title')}
          onPress={() => setMode('settings')}
        />
        {isWide && measureTeethButton}
      </TitleBar>
      {!(arch && orientation) && mode !== 'orienting' && (
        <Banner
          message={t(orientation ? 'modelViewer:arch.missing' : 'modelViewer:orientation.missing')}
          className="mx-4 mb-2 py-1 pr-1"
        >
          <Button
            variant="soft"
            label={t('modelViewer:settings.action')}
            onPress={() => setMode(orientation ? 'settings' : 'orienting')}
          />
        </Banner>
      )}
      <MeshLoader scan={scan}>
        {(mesh) => (
          <ModelWorkspace
            scan={scan}
            mesh={mesh}
            opposingScan={opposingScan}
            idleAction={!isWide && measureTeethButton}
            isOrienting={mode === 'orienting'}
            onOrientingEnd={() => setMode('viewing')}
          />
        )}
      </MeshLoader>
      {mode === 'settings' && (
        <ScanSettingsSheet
          scan={scan}
          opposingScans={opposingScans}
          opposingScan={opposingScan}
          onOpposingScanChange={({ id }) => setOpposingScanId(id)}
          onOrientPress={() => setMode('orienting')}
          onClose={() => setMode('viewing')}
        />
      )}
    </Screen>
  );
}

export function ModelViewerScreen({ fileId }: { fileId: string }): ReactNode {
  const { data, isError, refetch } = useMediaFileQuery(fileId);
  return (
    <ViewerFrame>
      <QueryScreen query={{ data: data && readScan(data), isError, refetch }}>
        {(scan) => <ModelViewer key={scan.id} scan={scan} />}
      </QueryScreen>
    </ViewerFrame>
  );
}
