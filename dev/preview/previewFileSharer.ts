import type { FileSharer } from '../../src/services/fileSharer';

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Saves files as browser downloads, in place of the share sheet. */
export function createPreviewFileSharer(): FileSharer {
  return {
    async shareDownload({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      saveBlob(await response.blob(), fileName);
    },
  };
}
