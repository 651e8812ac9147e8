export { MainTabs as default } from '../../../layouts/main-tabs';
