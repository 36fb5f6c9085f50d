export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

/** The system share sheet and document picker. */
export interface FileGateway {
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the app's cache directory. */
  deleteCachedFiles: () => Promise<void>;
}
