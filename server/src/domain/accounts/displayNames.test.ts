import { expect, test } from 'vitest';
import { isReservedName, isVisibleName, normalizeDisplayName } from './displayNames.js';

test.each(['\u200B', '\u200D\u200C', '\u3164', '\u2800', '\u00AD', '\u0301', '.'])(
  'the name %j is not visible',
  (name) => {
    expect(isVisibleName(name)).toBe(false);
  },
);

test.each([
  'Deleted member',
  'DELETED  MEMBER',
  'deletedmember',
  '[Deleted member]',
  'Deleted member 2',
  'De\u200Dleted\u3164member',
  'Dеlеtеd mеmbеr',
  'DeIeted rnember',
  'D3l3t3d m3mb3r',
  'Ｄｅｌｅｔｅｄ ｍｅｍｂｅｒ',
  '𝐃𝐞𝐥𝐞𝐭𝐞𝐝 𝐦𝐞𝐦𝐛𝐞𝐫',
  'ᴅᴇʟᴇᴛᴇᴅ ᴍᴇᴍʙᴇʀ',
  'Délèted mëmber',
])('the name %j is reserved', (name) => {
  expect(isReservedName(name)).toBe(true);
});

test.each([
  "Zoë O'Neil-Núñez",
  'Delia Member',
  'Мария Петрова',
  '李',
  '김민지',
  'प्रिया',
  'مهر\u200Cانگیز',
  'Maya 🏋️\u200D♀️',
])('the name %j passes unchanged', (name) => {
  expect([normalizeDisplayName(name), isVisibleName(name), isReservedName(name)]).toEqual([
    name,
    true,
    false,
  ]);
});

test('normalization removes line breaks and direction overrides', () => {
  expect(normalizeDisplayName(' Maya\n\u00A0\u202EThompson\u200B ')).toBe('Maya Thompson');
});
