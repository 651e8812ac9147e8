export { ChefAvatar } from './chef-avatar';
export { FormPhotoField, FormPhotoListField } from './photo-fields';
export { PhotoGallery } from './photo-gallery';
export { PhotoPicker } from './photo-picker';
export { ZoomablePhoto } from './zoomable-photo';
