import Box from 'lucide-react-native/icons/box';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AnalysisList } from '@/components/analyses/AnalysisList';
import { MediaFileList } from '@/components/files/MediaFileList';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinDetails } from '@/helpers/joinDetails';
import { useAnalysisListQuery } from '@/hooks/analyses/analysisQueries';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import {
  PATIENT_TABS,
  type PatientTab,
  selectPatientTab,
  usePatientTab,
} from '@/stores/patientTabStore';

export function PatientRecordTabs({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const { Pager } = useDependencies();
  const selectedTab = usePatientTab(patientId);
  const analysisCount = useAnalysisListQuery(patientId).data?.length;
  const fileCount = useMediaFileListQuery(patientId).data?.length;

  const segments: Segment<PatientTab>[] = [
    {
      value: 'analyses',
      icon: ClipboardList,
      label: joinDetails([t('patients:detail.analyses'), analysisCount?.toString()]),
    },
    {
      value: 'files',
      icon: Box,
      label: joinDetails([t('patients:detail.files'), fileCount?.toString()]),
    },
  ];

  return (
    <View className="flex-1 gap-3">
      <SegmentedControl
        segmentRole="tab"
        label={t('patients:detail.tabs')}
        segments={segments}
        value={selectedTab}
        onChange={(tab) => selectPatientTab(patientId, tab)}
      />
      <Pager
        pageIndex={PATIENT_TABS.indexOf(selectedTab)}
        onPageChange={(pageIndex) => selectPatientTab(patientId, PATIENT_TABS[pageIndex])}
      >
        <View key="analyses" collapsable={false} className="h-full w-full">
          <AnalysisList patientId={patientId} />
        </View>
        <View key="files" collapsable={false} className="h-full w-full">
          <MediaFileList patientId={patientId} />
        </View>
      </Pager>
    </View>
  );
}
