import { mergeTemplateDays } from './templateForm';

const [legs, core, breath] = ['legs', 'core', 'breath'].map((id) => [{ id }]);

test.each([
  ['takes latest when nothing was edited', [legs, core], [legs, core], [core], [core]],
  ['prefers the edit when both changed a day', [legs], [core], [breath], [core]],
  ['keeps days that only latest adds', [legs], [core], [legs, breath], [core, breath]],
  ['keeps days that the edit adds', [legs], [legs, core], [breath], [breath, core]],
  ['keeps the edit whole when it removes days', [legs, core], [core], [breath, core], [core]],
])('mergeTemplateDays %s', (_, base, edited, latest, expectedDays) => {
  expect(mergeTemplateDays(base, edited, latest)).toEqual(expectedDays);
});
