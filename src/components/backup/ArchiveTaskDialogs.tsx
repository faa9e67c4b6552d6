import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CenteredPanel } from '@/components/ui/overlay/CenteredPanel';
import { Overlay } from '@/components/ui/overlay/Overlay';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import type { ArchiveTaskState } from '@/hooks/backup/useArchiveTask';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ArchiveResultList } from './ArchiveResultList';

interface ArchiveTaskDialogsProps {
  kind: 'export' | 'backUp' | 'restore';
  task: ArchiveTaskState;
}

/** Shows the progress of `task` while it runs, and then its results. */
export function ArchiveTaskDialogs({ kind, task }: ArchiveTaskDialogsProps): ReactNode {
  const { t, formatPercent } = useLocalizer();
  const progressTitle = t(`backup:${kind}.progress`);

  if (task.results) {
    return (
      <Sheet title={t(`backup:${kind}.results`)} onRequestClose={task.dismissResults}>
        <ArchiveResultList results={task.results} />
        <Button label={t('common:actions.done')} onPress={() => task.dismissResults()} />
      </Sheet>
    );
  }
  if (task.fraction === null) return null;
  return (
    // A stray tap on the backdrop must not cancel minutes of work.
    <Overlay label={progressTitle} onRequestClose={() => {}}>
      <CenteredPanel maxWidth={420}>
        <View className="flex-row items-baseline justify-between gap-3">
          <AppText role="heading" variant="heading" className="shrink">
            {progressTitle}
          </AppText>
          <AppText isNumeric weight="semibold" color="primary">
            {formatPercent(task.fraction * 100, 0)}
          </AppText>
        </View>
        <ProgressBar label={progressTitle} fraction={task.fraction} />
        <AppText color="textMuted">{t('backup:keepOpen')}</AppText>
        <Button
          variant="outline"
          label={t('common:actions.cancel')}
          onPress={() => task.cancel()}
        />
      </CenteredPanel>
    </Overlay>
  );
}
