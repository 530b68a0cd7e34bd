export { exportSite as default } from './site';
