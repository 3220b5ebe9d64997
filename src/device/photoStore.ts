/** JPEG files in the document directory. Every `path` is relative, as in `Bird.photoUri`. */
export interface PhotoStore {
  getDisplayUri(path: string): string;
  hasPhoto(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Writes are atomic: `path` never holds a partial file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deletePhoto(path: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}
