export type PhotoSource = 'camera' | 'library';

/** High, because the server compresses the photo a second time. */
export const UPLOAD_QUALITY = 0.9;

export class CameraPermissionError extends Error {
  constructor() {
    super('Camera permission was denied');
  }
}
