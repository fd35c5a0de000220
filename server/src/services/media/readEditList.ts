import { type FileHandle, open } from 'node:fs/promises';
import type { VideoEdit } from '../../domain/media/videoEdits.js';

/** The content of an ISO/IEC 14496-12 box, as byte offsets in the file. */
interface Box {
  start: number;
  end: number;
}

const MAX_SIBLING_BOX_COUNT = 1000;
const MAX_CONTENT_BYTES = 64 * 1024;
const EMPTY_EDIT_MEDIA_TIME = -1;

async function readContent(file: FileHandle, { start, end }: Box): Promise<Buffer> {
  const { buffer } = await file.read({
    buffer: Buffer.alloc(Math.min(end - start, MAX_CONTENT_BYTES)),
    position: start,
  });
  return buffer;
}

async function* iterateBoxes(file: FileHandle, parent: Box, type: string): AsyncGenerator<Box> {
  for (let offset = parent.start, boxCount = 0; offset + 8 <= parent.end; boxCount++) {
    if (boxCount >= MAX_SIBLING_BOX_COUNT) throw new Error(`a box has over ${boxCount} sibling boxes`);
    const header = await readContent(file, { start: offset, end: offset + 16 });
    // A size of 1 is followed by a 64-bit size, and a size of 0 extends to the end of the parent.
    const shortSize = header.readUInt32BE(0);
    const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize || parent.end - offset;
    if (header.toString('latin1', 4, 8) === type) {
      yield { start: offset + (shortSize === 1 ? 16 : 8), end: offset + size };
    }
    offset += size;
  }
}

async function findBox(file: FileHandle, parent: Box, type: string): Promise<Box | undefined> {
  for await (const box of iterateBoxes(file, parent, type)) return box;
  return undefined;
}

/** The field after a header box's creation and modification times: the timescale of `mvhd`, the id of `tkhd`. */
async function readHeaderField(file: FileHandle, parent: Box, type: 'mvhd' | 'tkhd'): Promise<number> {
  const box = await findBox(file, parent, type);
  if (!box) throw new Error(`the file has no ${type} box`);
  const content = await readContent(file, box);
  return content.readUInt32BE(content[0] === 1 ? 20 : 12);
}

function parseEdits(content: Buffer, movieTimescale: number, mediaTimescale: number): VideoEdit[] {
  const is64Bit = content[0] === 1;
  const fieldBytes = is64Bit ? 8 : 4;
  const edits = [];
  for (let index = 0; index < content.readUInt32BE(4); index++) {
    const entry = content.subarray(8 + index * (2 * fieldBytes + 4));
    const duration = is64Bit ? Number(entry.readBigUInt64BE(0)) : entry.readUInt32BE(0);
    const mediaTime = is64Bit ? Number(entry.readBigInt64BE(8)) : entry.readInt32BE(4);
    edits.push({
      durationSeconds: duration / movieTimescale,
      mediaStartSeconds: mediaTime === EMPTY_EDIT_MEDIA_TIME ? null : mediaTime / mediaTimescale,
      mediaRate: entry.readInt32BE(2 * fieldBytes) / 0x10000,
    });
  }
  return edits;
}

/**
 * The edit list of a track in an MP4 or MOV file, or none if it sets no end. mediabunny applies the start
 * of the first edit, but ignores its duration and exposes no edits.
 */
export async function readEditList(
  filePath: string,
  track: { id: number; timescale: number },
): Promise<VideoEdit[]> {
  const file = await open(filePath);
  try {
    const movie = await findBox(file, { start: 0, end: (await file.stat()).size }, 'moov');
    // A fragmented file's edit list is written before its length is known.
    if (!movie || (await findBox(file, movie, 'mvex'))) return [];
    for await (const trackBox of iterateBoxes(file, movie, 'trak')) {
      if ((await readHeaderField(file, trackBox, 'tkhd')) !== track.id) continue;
      const editBox = await findBox(file, trackBox, 'edts');
      const listBox = editBox && (await findBox(file, editBox, 'elst'));
      if (!listBox) return [];
      const movieTimescale = await readHeaderField(file, movie, 'mvhd');
      if (movieTimescale === 0) throw new Error('the mvhd timescale is 0');
      const edits = parseEdits(await readContent(file, listBox), movieTimescale, track.timescale);
      return edits.at(-1)?.durationSeconds === 0 ? [] : edits;
    }
    return [];
  } finally {
    await file.close();
  }
}
