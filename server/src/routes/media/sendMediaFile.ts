import path from 'node:path';
import { promisify } from 'node:util';
import type { Response } from 'express';
import { Problem } from '../../problems/index.js';

const RANGE_NOT_SATISFIABLE = 416;

/** Sends a stored file, or the range of it that the request names. */
export async function sendMediaFile(response: Response, filePath: string): Promise<void> {
  const sendFile = promisify<string, object>(response.sendFile.bind(response));
  const options = { root: path.dirname(filePath), headers: { 'Cache-Control': 'private, max-age=600' } };
  await sendFile(path.basename(filePath), options).catch((error: { status?: number; code?: string }) => {
    if (error.code === 'ENOENT') throw new Problem('not_found', 'the file is missing from MEDIA_DIRECTORY');
    if (error.status === RANGE_NOT_SATISFIABLE) response.status(RANGE_NOT_SATISFIABLE).end();
    // Players close the connection whenever they seek.
    else if (error.code !== 'ECONNABORTED') throw error;
  });
}
