import { pickNearestPosition } from './pickNearestPosition';

/** The model covers the screen from x = 100 rightward. */
const pickPosition = ({ x, y }) => (x >= 100 ? [x, y, 0] : null);

describe('pickNearestPosition', () => {
  it('does not move a tap on the model', () => {
    expect(pickNearestPosition(pickPosition, { x: 103, y: 50 })).toEqual([103, 50, 0]);
  });

  it('moves a near miss to the edge', () => {
    expect(pickNearestPosition(pickPosition, { x: 96, y: 50 })).toEqual([100, 50, 0]);
  });

  it('picks nothing more than 10 points from the model', () => {
    expect(pickNearestPosition(pickPosition, { x: 89, y: 50 })).toBeNull();
  });
});
