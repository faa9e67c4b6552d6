import { router } from 'expo-router';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import { type ReactNode, useState } from 'react';

import { MethodMenu } from '@/components/analyses/MethodMenu';
import { Button } from '@/components/ui/Button';
import type { Scan } from '@/domain/scan/scan';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Starts measuring from the model viewer, after asking for which analysis. */
export function MeasureTeethButton({ scan }: { scan: Scan }): ReactNode {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = { patientId: scan.patientId, fileId: scan.id };
  return (
    <>
      <Button
        label={t('toothMeasurement:title')}
        onPress={() => setIsMenuOpen(true)}
        icon={RulerDimensionLine}
      />
      {isMenuOpen && (
        <MethodMenu
          title={t('toothMeasurement:chooseMethod')}
          onSelect={(type) =>
            router.navigate({ pathname: '/models/measure', params: { ...params, type } })
          }
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
