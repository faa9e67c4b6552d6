import { clsx } from 'clsx';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MeshLoader } from '@/components/modelViewer/MeshLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisField } from '@/domain/analysis/analysisField';
import type { ScanSource } from '@/domain/analysis/scanSource';
import { getFieldArch } from '@/domain/scan/fieldGeometry';
import { joinDetails } from '@/helpers/joinDetails';
import { createScanSources, listFieldResults } from '@/helpers/toothMeasurement/fieldResults';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useRunAutosave } from '@/hooks/toothMeasurement/useRunAutosave';
import type { StartedRun } from '@/hooks/toothMeasurement/useStartRunMutation';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ArchWorkspace } from './ArchWorkspace';
import { FieldList } from './FieldList';
import { RunNotice } from './RunNotice';
import { RunPanel } from './RunPanel';
import { RunSummary } from './RunSummary';

interface MeasuringRunViewProps extends StartedRun {
  methodName: string;
  onUseWidths: (sources: ScanSource[]) => void;
}

export function MeasuringRunView(props: MeasuringRunViewProps): ReactNode {
  const { scans, runStore } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isWide, isExpanded, isShort } = useWindowLayout();
  const hasPanel = isWide || isShort;
  const isLandscape = isExpanded || isShort;
  const run = useStore(runStore);
  const { hasFailed, retrySave, markLengthsAsUsed } = useRunAutosave(props);
  const [isListOpen, setIsListOpen] = useState(false);

  const arch = getFieldArch(run.activeField);
  const arches = scans.flatMap(({ details }) => details.arch ?? []);
  const scan = scans[arches.indexOf(arch)];
  const results = listFieldResults(localizer, scans, run);

  function handleFieldSelect(field: AnalysisField): void {
    run.actions.selectField(field);
    setIsListOpen(false);
  }

  function handleUseWidthsPress(): void {
    markLengthsAsUsed();
    props.onUseWidths(createScanSources(scans, run));
  }

  const archPicker = arches.length > 1 && (
    <SegmentedControl
      label={t('modelViewer:arch.label')}
      segments={arches.map((value) => ({ value, label: t(`modelViewer:arch.${value}`) }))}
      value={arch}
      onChange={run.actions.selectArch}
      className={clsx(hasPanel && 'w-52')}
    />
  );
  const listProps = {
    results: results.filter(({ field }) => getFieldArch(field) === arch),
    activeField: run.isFinished ? null : run.activeField,
    onSelect: handleFieldSelect,
  };
  const notice = hasFailed ? (
    <Banner tone="danger" message={t('common:saveError')} className="w-full max-w-md">
      <Button variant="outline" label={t('common:actions.retry')} onPress={retrySave} />
    </Banner>
  ) : (
    <RunNotice run={run} results={results} />
  );
  const compactSummary = !hasPanel && (
    <Card className="w-full max-w-md py-3 pr-3">
      <RunSummary run={run}>
        <Button
          isIconOnly
          variant="soft"
          icon={List}
          label={t('toothMeasurement:list')}
          onPress={() => setIsListOpen(true)}
        />
      </RunSummary>
    </Card>
  );

  return (
    <Screen>
      <TitleBar
        isFileTitle
        title={t('toothMeasurement:title')}
        subtitle={joinDetails([hasPanel && props.methodName, scan.displayName])}
        onBackPress={navigateBack}
      >
        {hasPanel && archPicker}
        <Button
          variant={run.isFinished ? 'primary' : 'soft'}
          label={t('toothMeasurement:useWidths')}
          isDisabled={results.every(({ lengthMm }) => lengthMm === undefined)}
          onPress={handleUseWidthsPress}
          className="px-3"
        />
      </TitleBar>
      <View className={clsx('flex-1', isLandscape && 'flex-row')}>
        <MeshLoader key={scan.id} scan={scan}>
          {(mesh) => (
            <ArchWorkspace
              scan={scan}
              mesh={mesh}
              runStore={runStore}
              notice={notice}
              summary={compactSummary}
            />
          )}
        </MeshLoader>
        {hasPanel && <RunPanel {...listProps} run={run} isBesideModel={isLandscape} />}
      </View>
      {isListOpen && (
        <Sheet title={t('toothMeasurement:list')} onRequestClose={() => setIsListOpen(false)}>
          {archPicker}
          <FieldList {...listProps} />
        </Sheet>
      )}
    </Screen>
  );
}
