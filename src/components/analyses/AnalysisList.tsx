import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/shell/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAnalysisListQuery } from '@/hooks/analyses/analysisQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { AnalysisRow } from './AnalysisRow';

export function AnalysisList({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const query = useAnalysisListQuery(patientId);
  return (
    <QueryContent query={query}>
      {(records) =>
        records.length === 0 ? (
          <StatusMessage
            icon={ClipboardList}
            title={t('analyses:list.emptyTitle')}
            message={t('analyses:list.emptyMessage')}
          />
        ) : (
          <CardList data={records} renderItem={({ item }) => <AnalysisRow record={item} />} />
        )
      }
    </QueryContent>
  );
}
