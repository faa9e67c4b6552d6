import { act } from '@testing-library/react-native';

import * as measurementToolModule from '@/hooks/measurements/useMeasurementTool';

/**
 * Jest has no GL context in which to pick a position. Call this before rendering; the function that
 * it returns places points as taps on `plane` do.
 */
export function spyOnPointPlacement(plane) {
  const toolHook = jest.spyOn(measurementToolModule, 'useMeasurementTool');
  return async function placePoints(...positions) {
    for (const position of positions) {
      const tool = toolHook.mock.results.at(-1).value;
      await act(async () => void tool.placePoint(plane, position));
    }
  };
}
