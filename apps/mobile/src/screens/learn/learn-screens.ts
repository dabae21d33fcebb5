// These screens load as one chunk. Metro moves a module that two chunks share into the first web
// download, which would add the Markdown parser and the first-aid texts to it.
export { ArticleEditorScreen } from './ArticleEditorScreen'
export { ArticleScreen } from './ArticleScreen'
export { FeedEditorScreen } from './FeedEditorScreen'
export { GuideEditorScreen } from './GuideEditorScreen'
export { GuideScreen } from './GuideScreen'
export { LearnTabScreen } from './LearnTabScreen'
export { ManageGuidesScreen } from './ManageGuidesScreen'
export { ManageNewsScreen } from './ManageNewsScreen'
export { NewsScreen } from './NewsScreen'
export { StickersScreen } from './StickersScreen'
