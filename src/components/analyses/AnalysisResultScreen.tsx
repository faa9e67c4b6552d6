import { clsx } from 'clsx';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { ActionBar, type BarAction } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useSubmission } from '@/components/ui/useSubmission';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { joinDetails } from '@/helpers/joinDetails';
import { type PatientAnalysis, useAnalysisQuery } from '@/hooks/analyses/analysisQueries';
import { useAnalysisDeletion } from '@/hooks/analyses/useAnalysisDeletion';
import { usePatientNavigation } from '@/hooks/patients/usePatientNavigation';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import { createAnalysisReport } from '@/reports/createAnalysisReport';

import { PageScrollView } from './PageScrollView';
import { ResultCard } from './results/ResultCard';

function AnalysisResult({ analysis, patient }: PatientAnalysis): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { documentSharer } = useDependencies();
  const { isShort } = useWindowLayout();
  const { returnToPatient } = usePatientNavigation();
  const showPatient = (): void => returnToPatient(patient.id);
  const requestDeletion = useAnalysisDeletion(analysis, showPatient);
  const sharing = useSubmission(() =>
    documentSharer.sharePdf(createAnalysisReport(localizer, analysis, patient)),
  );

  const actions: BarAction[] = [
    {
      label: t('common:actions.edit'),
      icon: Pencil,
      onPress: () => router.navigate(`/analyses/${analysis.id}/edit`),
    },
    {
      label: t(sharing.isSubmitting ? 'reports:preparing' : 'common:actions.share'),
      icon: Share,
      isDisabled: sharing.isSubmitting,
      onPress: sharing.submit,
    },
    {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <Screen>
      <TitleBar
        title={t(`analyses:${analysis.type}.title`)}
        subtitle={joinDetails([formatDate(analysis.createdAt), patient.name])}
        onBackPress={showPatient}
      />
      {sharing.hasFailed && (
        <Banner tone="danger" message={t('reports:shareError')} className="mx-4 mb-3" />
      )}
      <View className={clsx('flex-1', isShort && 'flex-row')}>
        <PageScrollView>
          <ResultCard analysis={analysis} />
        </PageScrollView>
        <View className={isShort ? 'pr-4' : 'w-full max-w-lg self-center px-4 py-2'}>
          <ActionBar actions={actions} isVertical={isShort} />
        </View>
      </View>
    </Screen>
  );
}

export function AnalysisResultScreen({ analysisId }: { analysisId: string }): ReactNode {
  const query = useAnalysisQuery(analysisId);
  return <QueryScreen query={query}>{(data) => <AnalysisResult {...data} />}</QueryScreen>;
}
