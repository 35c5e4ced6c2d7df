/** Receives the transferred share of a file, from 0 to 1. It may never be called. */
export type ProgressListener = (progress: number) => void;

export interface FileUpload {
  path: string;
  url: string;
  headers: Record<string, string>;
  onProgress: ProgressListener;
  signal: AbortSignal;
}

/** Every `path` is absolute and is not a URL. */
export interface FileSystem {
  /** A path in the app's documents directory, which can change between launches. */
  getDocumentPath(fileName: string): string;
  /** A URI that `VideoPlayer` can open. */
  getFileUri(path: string): Promise<string>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Sends the file as the body of an HTTP PUT. Rejects on a network error or an abort. */
  uploadFile(upload: FileUpload): Promise<{ statusCode: number }>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface PickedDocument {
  /** A temporary copy, which the caller deletes. */
  path: string;
  name: string | null;
  contentType: string | null;
}

export interface DocumentPicker {
  /** Offers PDF and DOCX files. Resolves to null if the user cancels. */
  pickResume(): Promise<PickedDocument | null>;
}

export interface MediaFile {
  path: string;
  contentType: string;
  sizeBytes: number;
}

export interface MediaStore {
  put(
    key: string,
    file: MediaFile,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects with reason `notFound` if `key` is missing. */
  getUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}
