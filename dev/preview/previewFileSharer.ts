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
    async shareDownload({ url, headers, fileName, onProgress }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      let receivedBytes = 0;
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          receivedBytes += chunk.byteLength;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      saveBlob(await new Response(response.body?.pipeThrough(byteCounter), response).blob(), fileName);
    },
  };
}
