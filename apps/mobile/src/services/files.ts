export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  /** Opens the system share sheet. It also resolves when the user dismisses the sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the system file picker. A file over `maxSizeBytes` is not read. */
  pickFile: (maxSizeBytes: number) => Promise<PickResult>;
  /** Deletes the copies that `shareFile` left in the app's cache. */
  deleteSharedFiles: () => void;
}
