import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

/** One entry per upload, named by a UUID key, which holds that upload's files. */
export interface MediaStorage {
  createEntry(key: string): Promise<void>;
  getPath(key: string, fileName: string): string;
  /** Makes the entry's files survive a power loss. */
  flushEntry(key: string): Promise<void>;
  deleteEntry(key: string): Promise<void>;
  /** The total size of the entry's files in bytes. */
  measureEntry(key: string): Promise<number>;
}

const UNWRITABLE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EACCES', 'EPERM', 'ENOTDIR'] as const;
const unwritableErrorSchema = z.object({ code: z.enum(UNWRITABLE_ERROR_CODES) });

/** The error's code if it means that the storage is full or not writable. */
export function getUnwritableCode(error: unknown): string | undefined {
  return unwritableErrorSchema.safeParse(error).data?.code;
}

async function syncPath(filePath: string): Promise<void> {
  const handle = await open(filePath);
  await handle.sync().finally(() => handle.close());
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = path.resolve(mediaDirectory);
  const getDirectory = (key: string) => path.join(rootDirectory, key);
  const getPath = (key: string, fileName: string) => path.join(rootDirectory, key, fileName);
  const listFilePaths = async (key: string) =>
    (await readdir(getDirectory(key))).map((fileName) => getPath(key, fileName));

  return {
    getPath,
    async createEntry(key) {
      await mkdir(getDirectory(key), { recursive: true, mode: 0o700 });
    },
    async flushEntry(key) {
      await Promise.all([...(await listFilePaths(key)), getDirectory(key), rootDirectory].map(syncPath));
    },
    deleteEntry: (key) => rm(getDirectory(key), { recursive: true, force: true }),
    async measureEntry(key) {
      let sizeBytes = 0;
      for (const filePath of await listFilePaths(key)) sizeBytes += (await stat(filePath)).size;
      return sizeBytes;
    },
  };
}
