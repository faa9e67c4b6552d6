import { act } from '@testing-library/react-native';

import * as measurementToolModule from '@/hooks/measurements/useMeasurementTool';

/**
 * Jest has no GL context in which to pick a position. Call this before rendering; its functions
 * change the draft as taps on `plane` and drags do.
 */
export function spyOnMeasurementTool(plane) {
  const toolHook = jest.spyOn(measurementToolModule, 'useMeasurementTool');
  const getTool = () => toolHook.mock.results.at(-1).value;
  return {
    async placePoints(...positions) {
      for (const position of positions) {
        await act(async () => void getTool().placePoint(plane, position));
      }
    },
    dragPoints: (...positions) => act(() => getTool().changeLine('draft', positions)),
  };
}
