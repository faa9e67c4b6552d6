import { layOutPanes } from './layOutPanes';

describe('layOutPanes', () => {
  it('puts two small panes below the large one in portrait', () => {
    expect(layOutPanes({ width: 358, height: 508 }, 3)).toEqual([
      { x: 0, y: 0, width: 358, height: 285 },
      { x: 0, y: 293, width: 175, height: 215 },
      { x: 183, y: 293, width: 175, height: 215 },
    ]);
  });

  it('stacks two small panes beside the large one on a tablet in landscape', () => {
    expect(layOutPanes({ width: 1008, height: 708 }, 3)).toEqual([
      { x: 0, y: 0, width: 570, height: 708 },
      { x: 578, y: 0, width: 430, height: 350 },
      { x: 578, y: 358, width: 430, height: 350 },
    ]);
  });

  it('gives each pane the full height on a phone in landscape', () => {
    const heights = layOutPanes({ width: 720, height: 300 }, 3).map(({ height }) => height);
    expect(heights).toEqual([300, 300, 300]);
  });
});
