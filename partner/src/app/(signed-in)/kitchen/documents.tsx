export { DocumentsScreen as default } from '../../../features/application/documents-screen';
