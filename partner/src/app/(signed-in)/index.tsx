export { FirstTabRedirect as default } from '../../layouts/main-tabs';
