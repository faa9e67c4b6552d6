import { clsx } from 'clsx';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MeasureOnScanButton } from '@/components/toothMeasurement/MeasureOnScanButton';
import { Screen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Patient } from '@/domain/patient/patient';
import type { Analysis } from '@/helpers/analyses/analysis';
import { type AnalysisType, getMethod } from '@/helpers/analyses/analysisMethods';
import { getChartRows, getSpaceFields, getToothFields } from '@/helpers/analyses/chartLayout';
import { AnalysisFormContext } from '@/providers/analysisFormContext';
import { useSettings } from '@/providers/SettingsProvider';
import { createAnalysisFormStore } from '@/stores/analysisFormStore';

import { CopyBoltonButton } from './CopyBoltonButton';
import { DockedKeypadPanel } from './DockedKeypadPanel';
import { FillActions } from './FillActions';
import { FormHeader } from './FormHeader';
import { FormScrollView } from './FormScrollView';
import { LiveFigures } from './LiveFigures';
import { LiveDetails, LiveResults } from './LiveResults';
import { SideKeypadPanel } from './SideKeypadPanel';
import { SpaceInputs } from './SpaceInputs';
import { ToothWidthChart } from './ToothWidthChart';
import { ChartArrangement } from '../chart/ChartArrangement';

interface AnalysisFormProps {
  type: AnalysisType;
  /** Without it, Save asks for a patient. */
  patient?: Patient;
  /** The analysis to edit. Without it, the form creates one. */
  analysis?: Analysis;
}

/** Owns the form's store but does not subscribe to it, so that a key press does not re-render it. */
export function AnalysisForm({ type, patient, analysis }: AnalysisFormProps): ReactNode {
  const method = getMethod(type);
  const { defaultProbability } = useSettings().settings;
  const { isWide, isExpanded, isShort, isTablet, isTextEnlarged } = useWindowLayout();
  const hasSideKeypad = isExpanded || isShort;
  const hasSpaces = getSpaceFields(method.fields).length > 0;
  // On a tablet, only two arches together with their spaces push the results out of view.
  const hasLiveFigures = !isTablet || (hasSpaces && getChartRows(method.fields).length > 1);
  const [store] = useState(() => {
    const probability = method.hasProbability ? defaultProbability : undefined;
    return createAnalysisFormStore(method, analysis?.values ?? { lengthsMm: {}, probability });
  });
  useFocusEffect(store.getState().actions.requestFocus);

  const measureButton = patient && <MeasureOnScanButton type={type} patientId={patient.id} />;
  const copyButton = patient && method.canCopyBoltonWidths && (
    <CopyBoltonButton patientId={patient.id} />
  );
  const isCopyButtonInHeader = isExpanded && !isTextEnlarged;
  const isMeasureButtonInHeader = isWide && (isCopyButtonInHeader || isShort || !copyButton);

  return (
    <AnalysisFormContext value={store}>
      <Screen excludedEdge={hasSideKeypad ? undefined : 'bottom'}>
        <FormHeader type={type} patient={patient} analysisId={analysis?.id}>
          {isCopyButtonInHeader && copyButton}
          {isMeasureButtonInHeader && measureButton}
        </FormHeader>
        <View className={clsx('flex-1', hasSideKeypad && 'flex-row')}>
          <View className="flex-1">
            <FormScrollView>
              <FillActions>
                {!isMeasureButtonInHeader && measureButton}
                {!isCopyButtonInHeader && copyButton}
              </FillActions>
              <ChartArrangement
                fields={method.fields}
                toothChart={<ToothWidthChart fields={getToothFields(method.fields)} />}
                spaceGrid={hasSpaces && <SpaceInputs />}
                renderResults={(isBesideChart) => <LiveResults isBesideChart={isBesideChart} />}
              />
              <LiveDetails />
            </FormScrollView>
            {hasLiveFigures && <LiveFigures isBesideKeypad={hasSideKeypad} />}
          </View>
          {hasSideKeypad ? <SideKeypadPanel /> : <DockedKeypadPanel />}
        </View>
      </Screen>
    </AnalysisFormContext>
  );
}
