import { rebaseDayEdit } from './programEdits';

const [legs, core, breath] = ['legs', 'core', 'breath'].map((id) => ({ id }));
const completedLegs = { ...legs, isCompleted: true };

test.each([
  ['drops an item that moved away', [legs], [legs, core], [], [core]],
  ['keeps an item that moved in', [], [core], [legs], [legs, core]],
  ['reapplies a removal', [legs], [], [legs, breath], [breath]],
  ['lists an item once when both sides added it', [], [legs], [legs], [legs]],
  ['restores a removed item that was completed', [legs], [core], [completedLegs], [completedLegs, core]],
])('rebaseDayEdit %s', (_, baseItems, editedItems, latestItems, expectedItems) => {
  const edit = rebaseDayEdit({ base: { items: baseItems }, items: editedItems }, { items: latestItems });

  expect(edit.items).toEqual(expectedItems);
});
