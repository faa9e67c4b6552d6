import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MEASUREMENT_BAR_HEIGHT, MeasurementBar } from '@/components/viewer/MeasurementBar';
import { hasHounsfieldUnits, isCalibrated } from '@/domain/volume/seriesTraits';
import { WINDOW_PRESETS } from '@/domain/volume/valueWindow';
import type { StudyView } from '@/hooks/dicomViewer/useStudyView';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ToolProps } from './toolProps';

const PRESET_NAMES = ['bone', 'softTissue', 'original'] as const;

function WindowPresets({ view }: { view: StudyView }): ReactNode {
  const { t } = useLocalizer();
  const presets = { ...WINDOW_PRESETS, original: view.series.defaultWindow };
  const selectedName = useStore(view.sliceStore, ({ valueWindow }) =>
    PRESET_NAMES.find((name) => presets[name] === valueWindow),
  );
  return (
    <SegmentedControl
      label={t('dicomViewer:tools.window')}
      segments={PRESET_NAMES.map((name) => ({
        value: name,
        label: t(`dicomViewer:presets.${name}`),
      }))}
      value={selectedName ?? null}
      onChange={(name) => view.sliceStore.setState({ valueWindow: presets[name] })}
    />
  );
}

function ToolOptionsContent({ view, tool, measurementTool }: ToolProps): ReactNode {
  const { t } = useLocalizer();
  const { series } = view;
  if (tool === 'measure' || measurementTool.draft) {
    const warning = isCalibrated(series) ? undefined : t('dicomViewer:uncalibrated.warning');
    return <MeasurementBar tool={measurementTool} warning={warning} />;
  }
  if (hasHounsfieldUnits(series)) return <WindowPresets view={view} />;
  return (
    <AppText variant="caption" color="textMuted" className="text-center">
      {t(tool === 'window' ? 'dicomViewer:hints.window' : 'dicomViewer:hints.zoom')}
    </AppText>
  );
}

/** The measurement bar, the window presets or a hint, at one height so that the panes stay still. */
export function ToolOptions(props: ToolProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="justify-center" style={{ minHeight: MEASUREMENT_BAR_HEIGHT * fontScale }}>
      <ToolOptionsContent {...props} />
    </View>
  );
}
