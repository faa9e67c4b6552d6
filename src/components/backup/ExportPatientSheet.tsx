import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/GroupRow';
import { Sheet } from '@/components/ui/Sheet';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { Patient } from '@/domain/patient/patient';
import { joinDetails } from '@/helpers/joinDetails';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ArchiveContent } from '@/services/backup/collectManifest';

interface ExportPatientSheetProps {
  patient: Patient;
  onExport: (content: ArchiveContent) => void;
  onClose: () => void;
}

export function ExportPatientSheet({
  patient,
  onExport,
  onClose,
}: ExportPatientSheetProps): ReactNode {
  const { t, formatFileSize } = useLocalizer();
  const { data: mediaFiles = [] } = useMediaFileListQuery(patient.id);
  const readyFiles = mediaFiles.filter(({ status }) => status === 'ready');
  const [includesFiles, setIncludesFiles] = useState(true);

  function handleExportPress(): void {
    onClose();
    onExport({ patient, includesFiles });
  }

  return (
    <Sheet title={t('backup:export.label')} onRequestClose={onClose}>
      <Banner tone="warning" message={t('backup:notEncrypted')} />
      <AppText color="textMuted">{t('backup:export.message', { name: patient.name })}</AppText>
      {readyFiles.length > 0 && (
        <Card className="overflow-hidden p-0">
          <SwitchRow
            icon={Files}
            label={t('backup:export.includeFiles')}
            description={joinDetails([
              t('patients:fileCount', { count: readyFiles.length }),
              formatFileSize(sumSizeBytes(readyFiles)),
            ])}
            isOn={includesFiles}
            onChange={setIncludesFiles}
          />
        </Card>
      )}
      <Button icon={Share} label={t('backup:export.confirm')} onPress={handleExportPress} />
    </Sheet>
  );
}
