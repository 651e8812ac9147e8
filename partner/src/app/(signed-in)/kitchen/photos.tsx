export { PhotosScreen as default } from '../../../features/kitchen/photos-screen';
