import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { type Study, useFlipSeriesMutation } from '@/hooks/dicomViewer/seriesQueries';
import type { RequestDiscard } from '@/hooks/measurements/useDraftGuard';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

interface FlipButtonProps {
  study: Study;
  /** Set it on a screen that measures: a flip mounts the screen again, without its draft. */
  requestDiscard?: RequestDiscard;
}

export function FlipButton({ study, requestDiscard }: FlipButtonProps): ReactNode {
  const { t } = useLocalizer();
  const { showErrorToast } = useDialogs();
  const { mutate, isPending } = useFlipSeriesMutation();

  function flipSeries(): void {
    mutate(study.mediaFile, { onError: () => showErrorToast(t('common:changeError')) });
  }

  return (
    <Button
      variant="outline"
      label={t(study.series.details.isFlipped ? 'dicomViewer:undoFlip' : 'dicomViewer:flip')}
      isBusy={isPending}
      onPress={() => (requestDiscard ? requestDiscard(flipSeries) : flipSeries())}
      className="px-3"
    />
  );
}
