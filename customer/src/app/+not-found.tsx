export { NotFoundScreen as default } from '@chef-hire/kit/shell';
