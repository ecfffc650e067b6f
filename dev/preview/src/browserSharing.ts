import type { SharingService } from '@plotling/mobile/device/sharing';
import { toPng } from 'html-to-image';

function downloadUrl(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Downloads what a phone would pass to the share sheet. */
export const browserSharing: SharingService = {
  shareText: async ({ title, text }) => downloadUrl(URL.createObjectURL(new Blob([text])), `${title}.txt`),
  shareViewImage: async (view, fileName) =>
    downloadUrl(
      await toPng(view.current as unknown as HTMLElement, { pixelRatio: 3, includeQueryParams: true }),
      fileName,
    ),
  shareFile: async ({ fileName, mimeType, bytes }) =>
    downloadUrl(URL.createObjectURL(new Blob([bytes], { type: mimeType })), fileName),
  deleteSharedFiles: () => undefined,
};
