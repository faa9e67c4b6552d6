import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ARCHIVE_LIMITS } from '@/domain/backup/archiveLimits';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ArchiveOutcome, ArchiveResult } from '@/services/backup/archiveResult';
import type { Tone } from '@/tokens/colors';

/** Up to this many successes are listed by name. Every problem is. */
const MAX_LISTED_SUCCESS_COUNT = 5;

const OUTCOME_TONES: Record<ArchiveOutcome, Tone> = {
  saved: 'success',
  restored: 'success',
  unchanged: 'success',
  saved_during_import: 'warning',
  saved_with_missing_files: 'warning',
  restored_without_files: 'warning',
  skipped: 'warning',
  cancelled: 'warning',
  not_archive: 'danger',
  damaged: 'danger',
  newer_version: 'danger',
  too_large: 'danger',
  disk_full: 'danger',
  unexpected: 'danger',
};

function OutcomeGroup({ outcome, names }: { outcome: ArchiveOutcome; names: string[] }): ReactNode {
  const { t, formatFileSize } = useLocalizer();
  const tone = OUTCOME_TONES[outcome];
  const message = t(`backup:outcome.${outcome}`, {
    count: names.length,
    maxSize: formatFileSize(ARCHIVE_LIMITS.storedSizeBytes),
  });
  return (
    <Card className="p-1">
      <Banner tone={tone} message={message} />
      {(tone !== 'success' || names.length <= MAX_LISTED_SUCCESS_COUNT) && (
        <AppText className="py-2 pl-9 pr-3">{names.join('\n')}</AppText>
      )}
    </Card>
  );
}

export function ArchiveResultList({ results }: { results: ArchiveResult[] }): ReactNode {
  const { t } = useLocalizer();
  if (results.length === 0) return <Banner tone="warning" message={t('backup:noArchives')} />;
  return [...new Set(results.map(({ outcome }) => outcome))].map((outcome) => (
    <OutcomeGroup
      key={outcome}
      outcome={outcome}
      names={results.filter((result) => result.outcome === outcome).map(({ name }) => name)}
    />
  ));
}
