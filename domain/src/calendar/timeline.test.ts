import { buildTask } from '../testing';
import { layOutTimeline } from './timeline';

function layOut(...entries: [time: string | null, timeNeededMin: number | null][]) {
  return layOutTimeline(
    entries.map(([time, timeNeededMin]) => ({ task: buildTask({ timeNeededMin }), time, isPreview: false })),
  );
}

function listColumns(...entries: Parameters<typeof layOut>) {
  return layOut(...entries).map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
}

describe('layOutTimeline', () => {
  it('makes a block as long as the time needed', () => {
    expect(layOut(['09:15', 90])).toMatchObject([{ startMin: 555, endMin: 645 }]);
  });

  it('gives a task without an estimate the minimum duration', () => {
    expect(layOut(['09:00', null])).toMatchObject([{ startMin: 540, endMin: 570 }]);
  });

  it('ends a block at midnight', () => {
    expect(layOut(['23:50', 120])).toMatchObject([{ startMin: 1410, endMin: 1440 }]);
  });

  it('omits all-day entries', () => {
    expect(layOut([null, 60])).toEqual([]);
  });

  it('gives consecutive blocks the full width', () => {
    expect(listColumns(['09:00', 60], ['10:00', 60])).toEqual(['1/1', '1/1']);
  });

  it('puts overlapping blocks side by side', () => {
    expect(listColumns(['09:00', 60], ['09:30', 60], ['14:00', 30])).toEqual(['1/2', '2/2', '1/1']);
  });

  it('reuses a column after its block has ended', () => {
    expect(listColumns(['09:00', 180], ['09:00', 60], ['10:00', 60])).toEqual(['1/2', '2/2', '2/2']);
  });
});
