import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { Problem } from '../../problems/index.js';

const MULTIPART_LIMITS = { files: 1, fields: 12, fieldSize: 8 * 1024, fieldNestingDepth: 0 };

/** Passes the text parts that precede the `file` part, and that part's stream, to `consumeFile`. */
export async function receiveMultipartFile<Result>(
  request: Request,
  response: Response,
  consumeFile: (fields: unknown, source: Readable) => Promise<Result>,
): Promise<Result> {
  let consumption: Promise<Result> | undefined;
  let fileStream: Readable | undefined;
  const storage: StorageEngine = {
    _handleFile(_request, { stream }, onDone) {
      fileStream = stream;
      consumption = consumeFile(request.body, stream);
      consumption.then(() => {
        stream.resume();
        onDone(null, {});
      }, onDone);
    },
    // `consumeFile` cleans up after its own failure.
    _removeFile: (_request, _file, onDone) => onDone(null),
  };
  const parseError = await new Promise<unknown>((resolve) => {
    multer({ storage, limits: MULTIPART_LIMITS }).single('file')(request, response, resolve);
  });

  const problem = new Problem(
    'invalid_request',
    `the body must be complete multipart data with one part named file: ${parseError ?? 'no such part'}`,
  );
  if (!consumption) throw problem;
  return consumption.catch((error) => {
    // The parser fails the stream when the client aborts or the body is truncated.
    throw error === fileStream?.errored ? problem : error;
  });
}
