import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { ARCHES } from '@/domain/dentition/arch';
import type { Scan } from '@/domain/scan/scan';
import { useUpdateMediaFileMutation } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ScanPicker } from './ScanPicker';

const ARCH_CHOICES = [...ARCHES, 'unknown'] as const;

interface ScanSettingsSheetProps {
  scan: Scan;
  opposingScans: Scan[];
  opposingScan?: Scan;
  onOpposingScanChange: (scan: Scan) => void;
  onOrientPress: () => void;
  onClose: () => void;
}

export function ScanSettingsSheet(props: ScanSettingsSheetProps): ReactNode {
  const { scan, opposingScans } = props;
  const { t } = useLocalizer();
  const updateMutation = useUpdateMediaFileMutation(scan.id);

  return (
    <Sheet title={t('modelViewer:settings.title')} onRequestClose={props.onClose}>
      <FormField label={t('modelViewer:arch.label')}>
        <ChipGroup
          label={t('modelViewer:arch.label')}
          options={ARCH_CHOICES.map((value) => ({ value, label: t(`modelViewer:arch.${value}`) }))}
          value={scan.details.arch ?? 'unknown'}
          onChange={(choice) => {
            const arch = choice === 'unknown' ? null : choice;
            updateMutation.mutate({ details: { ...scan.details, arch } });
          }}
        />
      </FormField>
      {updateMutation.isError && <Banner tone="danger" message={t('common:changeError')} />}
      <FormField label={t('modelViewer:opposing.label')}>
        {opposingScans.length > 0 ? (
          <ScanPicker
            label={t('modelViewer:opposing.label')}
            scans={opposingScans}
            selectedScan={props.opposingScan}
            onSelect={props.onOpposingScanChange}
          />
        ) : (
          <AppText variant="caption">{t('modelViewer:opposing.empty')}</AppText>
        )}
      </FormField>
      <FormField label={t('modelViewer:orientation.label')}>
        <AppText variant="caption">{t('modelViewer:orientation.hint')}</AppText>
        <Button
          variant="soft"
          icon={Compass}
          label={t('modelViewer:orientation.title')}
          onPress={() => props.onOrientPress()}
          className="mt-1"
        />
      </FormField>
    </Sheet>
  );
}
