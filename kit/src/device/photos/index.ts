export { CameraPermissionError, type PhotoSource } from './photo-source';
export { PHOTO_SOURCES, pickPhotos } from './pick-photos';
