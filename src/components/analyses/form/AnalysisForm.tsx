import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MeasureOnScanButton } from '@/components/toothMeasurement/MeasureOnScanButton';
import { Screen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Patient } from '@/domain/patient/patient';
import type { Analysis } from '@/helpers/analyses/analysis';
import { type AnalysisType, getMethod } from '@/helpers/analyses/analysisMethods';
import { getToothFields } from '@/helpers/analyses/chartLayout';
import { AnalysisFormContext } from '@/providers/analysisFormContext';
import { useSettings } from '@/providers/SettingsProvider';
import { createAnalysisFormStore } from '@/stores/analysisFormStore';

import { CopyBoltonButton } from './CopyBoltonButton';
import { FormHeader } from './FormHeader';
import { FormScrollView } from './FormScrollView';
import { DockedKeypadPanel, SideKeypadPanel } from './KeypadPanel';
import { LiveResults } from './LiveResults';
import { ProbabilityStepper } from './ProbabilityStepper';
import { SpaceInputs } from './SpaceInputs';
import { ToothWidthChart } from './ToothWidthChart';
import { InputsLayout } from '../chart/InputsLayout';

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
  const { isWide, isExpanded, isShort } = useWindowLayout();
  const hasSideKeypad = isExpanded || isShort;
  const [store] = useState(() => {
    const probability = method.hasProbability ? defaultProbability : undefined;
    return createAnalysisFormStore(method, analysis?.values ?? { lengthsMm: {}, probability });
  });
  const measureButton = patient && <MeasureOnScanButton type={type} patientId={patient.id} />;
  const copyButton = patient && method.canCopyBoltonWidths && (
    <CopyBoltonButton patientId={patient.id} />
  );

  return (
    <AnalysisFormContext value={store}>
      <Screen excludedEdge={hasSideKeypad ? undefined : 'bottom'}>
        <FormHeader type={type} patient={patient} analysisId={analysis?.id}>
          {isExpanded && copyButton}
          {isWide && measureButton}
        </FormHeader>
        <View className={clsx('flex-1', hasSideKeypad && 'flex-row')}>
          <FormScrollView>
            {!isWide && measureButton}
            {!isExpanded && copyButton}
            <InputsLayout
              fields={method.fields}
              toothChart={
                <ToothWidthChart fields={getToothFields(method.fields)}>
                  <ProbabilityStepper />
                </ToothWidthChart>
              }
              spaceGrid={<SpaceInputs />}
            />
            <LiveResults />
          </FormScrollView>
          {hasSideKeypad ? <SideKeypadPanel /> : <DockedKeypadPanel />}
        </View>
      </Screen>
    </AnalysisFormContext>
  );
}
