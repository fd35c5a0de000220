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
  const storage: StorageEngine = {
    _handleFile(_request, { stream }, onDone) {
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

  const createProblem = () =>
    new Problem(
      'invalid_request',
      `the body must be complete multipart data with one part named file: ${parseError ?? 'no such part'}`,
    );
  if (!consumption) throw createProblem();
  return consumption.catch((error) => {
    // An aborted or truncated body fails the stream with the parser's own error.
    const isClientFault = !(error instanceof Problem) && (!request.complete || isStreamError(error));
    throw isClientFault ? createProblem() : error;
  });
}

const isStreamError = (error: Error) => /Unexpected end of|Premature close/.test(error.message);
