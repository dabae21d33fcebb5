export { buildServer as default } from '../../bundler'
