import { Directory, File, Paths, UploadType } from 'expo-file-system';

export interface SendOptions {
  url: string;
  headers: Record<string, string>;
  /** Text parts, sent before the `file` part. */
  fields: Record<string, string>;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Holds local copies of files until they are uploaded, and sends files without loading them into memory. */
export interface FileUploader {
  saveCopy(fileId: string, sourceUri: string): Promise<void>;
  getCopyUri(fileId: string): Promise<string>;
  deleteCopy(fileId: string): Promise<void>;
  /** Sends a multipart POST. Resolves for any HTTP status, and rejects if no response arrives. */
  send(uri: string, options: SendOptions): Promise<{ status: number; body: string }>;
}

export function createFileUploader(): FileUploader {
  // Resolved on each use and never stored: iOS moves the documents directory when the app is updated.
  const getDirectory = () => new Directory(Paths.document, 'uploads');
  const getCopy = (fileId: string) => new File(getDirectory(), fileId);

  return {
    async saveCopy(fileId, sourceUri) {
      getDirectory().create({ idempotent: true });
      await new File(sourceUri).copy(getCopy(fileId), { overwrite: true });
    },
    getCopyUri: async (fileId) => getCopy(fileId).uri,
    async deleteCopy(fileId) {
      const copy = getCopy(fileId);
      if (copy.exists) copy.delete();
    },
    send: (uri, { url, headers, fields, signal, onProgress }) =>
      new File(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        // The server detects the type from the bytes.
        mimeType: 'application/octet-stream',
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      }),
  };
}
