import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export type ImageSize = 'full' | 'thumbnail';

export interface MediaFile {
  userId: string;
  key: string;
}

export interface MediaStore {
  writeImage: (file: MediaFile, size: ImageSize, jpeg: Buffer) => Promise<void>;
  readImage: (file: MediaFile, size: ImageSize) => Promise<Buffer>;
  deleteImages: (file: MediaFile) => Promise<void>;
  deleteUserImages: (userId: string) => Promise<void>;
}

/** Stores each image at `<mediaDirectory>/<userId>/<key>/<size>.jpg`. */
export function createMediaStore(mediaDirectory: string): MediaStore {
  const getDirectory = ({ userId, key }: MediaFile): string => join(mediaDirectory, userId, key);
  const getPath = (file: MediaFile, size: ImageSize): string => join(getDirectory(file), `${size}.jpg`);

  return {
    async writeImage(file, size, jpeg) {
      await mkdir(getDirectory(file), { recursive: true });
      await writeFile(getPath(file, size), jpeg, { flush: true });
    },
    readImage: (file, size) => readFile(getPath(file, size)),
    deleteImages: (file) => rm(getDirectory(file), { recursive: true, force: true }),
    deleteUserImages: (userId) => rm(join(mediaDirectory, userId), { recursive: true, force: true }),
  };
}
