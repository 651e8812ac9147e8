export { SignedInLayout as default } from '../../layouts/signed-in-layout';
