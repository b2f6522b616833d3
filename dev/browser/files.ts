import type { FileService } from '@seasick/mobile/src/services/files';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const fileService: FileService = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile(maxSizeBytes) {
    const file = await openFileChooser();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxSizeBytes) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  // A download leaves no copy in the app's storage.
  deleteSharedFiles: () => undefined,
};
