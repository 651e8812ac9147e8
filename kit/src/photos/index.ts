export { ChefAvatar } from './chef-avatar';
export { FormPhotoField, FormPhotoListField } from './photo-fields';
export { PhotoGallery } from './photo-gallery';
export { ZoomablePhoto } from './zoomable-photo';
