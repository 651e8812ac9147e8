export { PhotoPicker } from './photo-picker';
export { PrivatePhoto } from './private-photo';
