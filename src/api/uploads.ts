import { AxiosError, type AxiosAdapter } from 'axios';

import type { FileUploader, SendOptions } from '../services/fileUploader';
import { getProblemCode, isOfflineError } from './apiProblem';
import {
  getMedia,
  type Media,
  type RefusedPhoto,
  type RetryMediaUploadData,
  type UploadFields,
  type UploadMediaData,
} from './generated';
import { client } from './generated/client.gen';

type UploadOptions = Pick<SendOptions, 'signal' | 'onProgress'>;
type UploadUrl = (UploadMediaData | RetryMediaUploadData)['url'];

const FILE_REFUSAL_CODES: RefusedPhoto['refusalCode'][] = [
  'media_unsupported',
  'media_too_large',
  'image_too_many_pixels',
];

/** Whether the server refused the file's format or size, so that only another file can succeed. */
export function isFileRefusal(error: unknown): boolean {
  return FILE_REFUSAL_CODES.some((code) => code === getProblemCode(error));
}

let fileUploader: FileUploader | null = null;

export function configureUploads(uploader: FileUploader): void {
  fileUploader = uploader;
}

export function getFileUploader(): FileUploader {
  if (!fileUploader) throw new Error('configureUploads has not been called');
  return fileUploader;
}

/** React Native's XMLHttpRequest reads a whole file into memory on iOS, so uploads use the native uploader. */
function createUploadAdapter(uri: string, uploadFields: UploadFields, options: UploadOptions): AxiosAdapter {
  const fields = Object.fromEntries(Object.entries(uploadFields).filter(([, value]) => value !== undefined));
  return async (config) => {
    const headers = { Authorization: String(config.headers.Authorization) };
    const { status, body } = await getFileUploader()
      .send(uri, { ...options, url: config.url ?? '', headers, fields })
      .catch((error: Error) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status < 300) return response;
    throw new AxiosError(`upload returned status ${status}`, undefined, config, undefined, response);
  };
}

/** The server's record of an earlier attempt, or null. The request also renews an expired access token. */
async function findUpload(mediaId: string, signal?: AbortSignal): Promise<Media | null> {
  try {
    return (await getMedia({ path: { mediaId }, signal })).data;
  } catch (error) {
    if (getProblemCode(error) === 'not_found') return null;
    throw error;
  }
}

/**
 * A transfer without a response has three causes: the phone is offline (rethrown, so a queue waits), only
 * the response was lost (resolved), or the transfer broke (a failure, so that a file is not resent forever).
 */
async function resolveTransferError(cause: unknown, mediaId: string, signal?: AbortSignal): Promise<Media> {
  if (!isOfflineError(cause)) throw cause;
  const attempt = await findUpload(mediaId, signal);
  if (attempt?.status === 'ready') return attempt;
  throw new Error(`transfer of media ${mediaId} was interrupted`, { cause });
}

/** Uploads the file at `uri`. Repeating it with the same `fields.id` stores the file once. */
export async function uploadFile(
  uri: string,
  fields: UploadFields,
  options: UploadOptions = {},
): Promise<Media> {
  const earlierAttempt = await findUpload(fields.id, options.signal);
  if (earlierAttempt?.status === 'ready') return earlierAttempt;

  options.onProgress?.(0);
  const url: UploadUrl = earlierAttempt ? '/media/{mediaId}/retry' : '/media';
  try {
    const { data } = await client.post<{ 200: Media }, unknown, true>({
      url,
      path: { mediaId: fields.id },
      signal: options.signal,
      adapter: createUploadAdapter(uri, fields, options),
    });
    return data;
  } catch (error) {
    return resolveTransferError(error, fields.id, options.signal);
  }
}
