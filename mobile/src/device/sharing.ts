import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each `share` method opens the system share sheet, and also resolves when the user cancels it. */
export interface SharingService {
  shareText: (content: { title: string; text: string }) => Promise<void>;
  shareViewImage: (view: RefObject<View | null>, fileName: string) => Promise<void>;
  shareFile: (file: { fileName: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }) => Promise<void>;
  /** Deletes the app's own copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
