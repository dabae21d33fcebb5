export { parseFeedEntries as default } from '../lib/news/parse-feed'
