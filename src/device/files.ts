export interface StoredFile {
  uri: string;
  name: string;
  modifiedAt: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface Files {
  /** A place in the cache, which the system may empty. Segments are plain text. */
  temporaryUri(...segments: string[]): string;
  /** A place that lasts, and that the system's backup and phone transfer include. */
  backedUpUri(name: string): string;
  /** Null when there is no such file. */
  sizeOf(uri: string): Promise<number | null>;
  /** A range that passes the end gives the bytes that are there. */
  read(uri: string, range?: ByteRange): Promise<Uint8Array>;
  /** `write` and `move` make missing folders and replace the file at the target. */
  write(uri: string, content: Uint8Array | string): Promise<void>;
  move(fromUri: string, toUri: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(uri: string): Promise<void>;
  /** The files and folders directly inside; none when the folder is missing. */
  list(folderUri: string): Promise<StoredFile[]>;
  freeBytes(): Promise<number>;
  /** The document picker: a temporary copy of the chosen file, or null on cancel. */
  pick(): Promise<string | null>;
}
