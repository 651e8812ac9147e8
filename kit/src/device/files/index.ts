export { saveFile, shareLink } from './sharing';
