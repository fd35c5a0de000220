// Renders the demo Library's videos into dev/media/library. Needs ffmpeg and the app's packages:
// npx tsx dev/seed/training/renderVideos.ts
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { getSampleUrl } from '../../factories/media.js';
import { getBuiltInExercise } from '../../../src/db/exerciseData.js';
import { LIBRARY } from './library.js';

const FONT_PATH = fileURLToPath(
  new URL('../../../../node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf', import.meta.url),
);
const FRAME_RATE = 15;
const CAPTION_SECONDS = 6;

/** The RGB values of the top-left and bottom-right corners. */
const GRADIENTS = {
  workout: [
    [11, 107, 75],
    [18, 48, 74],
  ],
  breathwork: [
    [29, 92, 150],
    [21, 42, 74],
  ],
  meditation: [
    [91, 69, 168],
    [27, 36, 80],
  ],
} as const;

const MINDFULNESS_CAPTIONS = ['Settle in', 'Soften your shoulders', 'Follow your breath', 'Rest here'];

/** A gradient with a ring that expands once per caption, rendered once and looped. */
function createBackgroundFilter([from, to]: (typeof GRADIENTS)[keyof typeof GRADIENTS]): string {
  const radius = `(62+22*sin(2*PI*T/${CAPTION_SECONDS}))`;
  const ring = `60*exp(-pow((hypot(X-W*0.78,Y-H*0.42)-${radius})/3,2))`;
  const channels = (['r', 'g', 'b'] as const).map(
    (channel, index) => `${channel}='lerp(${from[index]},${to[index]},(X+Y)/(W+H))+${ring}'`,
  );
  return [
    `color=size=640x360:rate=${FRAME_RATE}:duration=${CAPTION_SECONDS}`,
    'format=gbrp',
    `geq=${channels.join(':')}`,
    `loop=loop=-1:size=${FRAME_RATE * CAPTION_SECONDS}`,
    `setpts=N/${FRAME_RATE}/TB`,
  ].join(',');
}

function createTextFilter(text: string, options: string): string {
  return `drawtext=fontfile=${FONT_PATH}:text='${text}':x=36:${options}`;
}

for (const [key, { type, title, exercises }] of Object.entries(LIBRARY)) {
  const captions =
    exercises.length > 0 ? exercises.map(({ key }) => getBuiltInExercise(key).name) : MINDFULNESS_CAPTIONS;
  const filters = [
    createBackgroundFilter(GRADIENTS[type]),
    createTextFilter(title.toUpperCase(), 'y=112:fontsize=18:fontcolor=white@0.7'),
    ...captions.map((caption, index) =>
      createTextFilter(
        caption,
        `y=144:fontsize=34:fontcolor=white:enable='eq(floor(t/${CAPTION_SECONDS}),${index})'`,
      ),
    ),
  ];
  const outputOptions = `-t ${captions.length * CAPTION_SECONDS} -c:v libx264 -crf 31 -g 90 -pix_fmt yuv420p -movflags +faststart`;
  execFileSync('ffmpeg', [
    ...'-y -loglevel error -filter_complex'.split(' '),
    filters.join(','),
    ...outputOptions.split(' '),
    fileURLToPath(getSampleUrl(`library/${key}.mp4`)),
  ]);
}
