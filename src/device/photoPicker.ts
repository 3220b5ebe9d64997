export type PhotoSource = 'camera' | 'gallery';

/** `base64` is a resized JPEG without metadata. */
export type PhotoPickResult = { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the result of a pick during which Android destroyed the activity. */
  getInterruptedPick(): Promise<PhotoPickResult>;
}
