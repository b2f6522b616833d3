import {
  createRouteDraft,
  reduceRouteDraft,
} from '../../apps/mobile/src/features/plan/route-editor/route-draft';

const pickSpot = (lat) => ({ type: 'picked', spot: { lat, lon: 0 } });
const SELECT_FIRST = { type: 'toggled', index: 0 };
const REMOVE = { type: 'removed' };
const UNDO = { type: 'undone' };

test.each([
  ['a pick adds a pin', [pickSpot(3)], [1, 2, 3]],
  ['a pick moves the selected pin', [SELECT_FIRST, pickSpot(3)], [3, 2]],
  ['a second tap deselects a pin', [SELECT_FIRST, SELECT_FIRST, pickSpot(3)], [1, 2, 3]],
  ['the selected pin can be removed', [SELECT_FIRST, REMOVE], [2]],
  ['undo reverts one change at a time', [pickSpot(3), SELECT_FIRST, REMOVE, UNDO], [1, 2, 3]],
  [
    'an eleventh pin is ignored',
    [3, 4, 5, 6, 7, 8, 9, 10, 11].map(pickSpot),
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  ],
])('%s', (_, actions, expectedLatitudes) => {
  const draft = [pickSpot(1), pickSpot(2), ...actions].reduce(
    reduceRouteDraft,
    createRouteDraft([]),
  );
  expect(draft.waypoints.map(({ lat }) => lat)).toEqual(expectedLatitudes);
});
