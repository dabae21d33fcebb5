export { buildServer as setup } from '../../bundler'
