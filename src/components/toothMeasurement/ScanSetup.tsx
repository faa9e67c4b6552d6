import { clsx } from 'clsx';
import Box from 'lucide-react-native/icons/box';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DentitionPreview } from '@/components/analyses/chart/DentitionPreview';
import { FailedFileRow } from '@/components/files/FailedFileRow';
import { ImportFileButton } from '@/components/files/ImportFileButton';
import { ImportingFileRow } from '@/components/files/ImportingFileRow';
import { ScanPicker } from '@/components/modelViewer/ScanPicker';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSubmission } from '@/components/ui/useSubmission';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import { ARCH_TEETH } from '@/domain/dentition/tooth';
import type { MediaFile } from '@/domain/media/mediaFile';
import { type ArchScans, readScans, type Scan, suggestArchScans } from '@/domain/scan/scan';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ScanSetupProps {
  patientId: string;
  mediaFiles: MediaFile[];
  preferredFileId?: string;
  onStart: (archScans: ArchScans) => Promise<void>;
}

/** Asks which scan is upper and which is lower, and offers to import one. */
export function ScanSetup({
  patientId,
  mediaFiles,
  preferredFileId,
  onStart,
}: ScanSetupProps): ReactNode {
  const { t } = useLocalizer();
  const { isWide, isTablet } = useWindowLayout();
  const { submit, isSubmitting, hasFailed } = useSubmission(onStart);
  const [initialFileIds] = useState(() => mediaFiles.map(({ id }) => id));
  const [choice, setChoice] = useState<ArchScans>();
  const scans = readScans(mediaFiles);
  const archScans =
    choice ??
    suggestArchScans(
      scans,
      scans.find(({ id }) => id === preferredFileId),
    );
  const importingFiles = mediaFiles.filter(({ status }) => status === 'importing');
  const failedFiles = mediaFiles.filter(
    ({ id, status }) => status === 'failed' && !initialFileIds.includes(id),
  );

  function toggleScan(arch: Arch, scan: Scan): void {
    const otherEntries = Object.entries(archScans).filter(([, other]) => other?.id !== scan.id);
    const isChosen = archScans[arch]?.id === scan.id;
    setChoice({ ...Object.fromEntries(otherEntries), [arch]: isChosen ? undefined : scan });
  }

  return (
    <View className="w-full max-w-4xl flex-1 justify-center self-center">
      <ScrollView
        className={clsx(isWide && 'grow-0')}
        contentContainerClassName="grow gap-4 px-4 py-2"
      >
        {scans.length === 0 ? (
          <StatusMessage
            icon={Box}
            title={t('toothMeasurement:setup.emptyTitle')}
            message={t('toothMeasurement:setup.emptyMessage')}
          />
        ) : (
          <>
            <View className="gap-1">
              <AppText role="heading" variant="heading">
                {t('toothMeasurement:setup.title')}
              </AppText>
              <AppText color="textMuted">{t('toothMeasurement:setup.message')}</AppText>
            </View>
            <View className={clsx('gap-4', isWide && 'flex-row')}>
              {ARCHES.map((arch) => (
                <Card key={arch} className={clsx('gap-3 p-3', isWide && 'flex-1')}>
                  {isTablet && <DentitionPreview highlightedTeeth={ARCH_TEETH[arch]} />}
                  <FormField label={t(`toothMeasurement:setup.${arch}`)}>
                    <ScanPicker
                      label={t(`toothMeasurement:setup.${arch}`)}
                      scans={scans}
                      selectedScan={archScans[arch]}
                      onSelect={(scan) => toggleScan(arch, scan)}
                    />
                  </FormField>
                </Card>
              ))}
            </View>
          </>
        )}
        {importingFiles.map((file) => (
          <ImportingFileRow key={file.id} mediaFile={file} />
        ))}
        {failedFiles.map((file) => (
          <FailedFileRow key={file.id} mediaFile={file} />
        ))}
      </ScrollView>
      {hasFailed && <Banner tone="danger" message={t('common:changeError')} className="mx-4" />}
      <View className="flex-row flex-wrap justify-center gap-2 p-4">
        <ImportFileButton
          patientId={patientId}
          className={clsx((!isWide || scans.length > 0) && 'grow')}
        />
        {scans.length > 0 && (
          <Button
            label={t('toothMeasurement:setup.start')}
            isDisabled={!archScans.upper && !archScans.lower}
            isBusy={isSubmitting}
            onPress={() => submit(archScans)}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
