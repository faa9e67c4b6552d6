import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/shell/QueryContent';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

export function MediaFileList({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const query = useMediaFileListQuery(patientId);
  return (
    <QueryContent query={query}>
      {(records) =>
        records.length === 0 && (
          <StatusMessage
            icon={Box}
            title={t('files:list.emptyTitle')}
            message={t('files:list.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}
