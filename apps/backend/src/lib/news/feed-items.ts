import { parseFeed, type AtomFeed, type MediaNs, type RdfFeed, type RssFeed } from 'feedsmith'

/** One item of a feed in any format, before validation. */
export interface FeedItem {
  id?: string
  link?: string
  titleHtml: string
  bodyHtml: string
  imageUrl?: string
  date?: string
}

type RssItem = RdfFeed.Item<string> & Pick<RssFeed.Item<string>, 'guid' | 'pubDate' | 'enclosures'>

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}

function findMediaImage(media: MediaNs.ItemOrFeed | undefined): string | undefined {
  const images = (media?.contents ?? []).filter(({ medium, type }) =>
    (medium ?? type ?? 'image').startsWith('image'),
  )
  const [widestImage] = images.sort((first, second) => (second.width ?? 0) - (first.width ?? 0))
  return widestImage?.url ?? media?.thumbnails?.[0]?.url
}

function readRssItem(item: RssItem): FeedItem {
  const { guid } = item
  const isPermalink = guid?.isPermaLink !== false && guid?.value?.startsWith('http')
  const enclosure = item.enclosures?.find(({ type }) => type?.startsWith('image/'))
  return {
    id: guid?.value,
    link: item.link ?? (isPermalink ? guid?.value : undefined),
    titleHtml: item.title ?? '',
    bodyHtml: item.content?.encoded ?? item.description ?? '',
    imageUrl: findMediaImage(item.media) ?? enclosure?.url,
    date: item.pubDate ?? item.dc?.dates?.[0],
  }
}

function readAtomText({ value = '', type = 'text' }: AtomFeed.Content = {}): string {
  return type.includes('html') ? value : escapeHtml(value).replace(/\n\s*\n/g, '<p>')
}

function readAtomEntry(entry: AtomFeed.Entry<string>): FeedItem {
  const { links = [] } = entry
  const enclosure = links.find(({ rel, type }) => rel === 'enclosure' && type?.startsWith('image/'))
  return {
    id: entry.id,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    titleHtml: readAtomText(entry.title),
    bodyHtml: readAtomText(entry.content) || readAtomText(entry.summary),
    imageUrl: enclosure?.href ?? findMediaImage(entry.media),
    date: entry.published ?? entry.updated,
  }
}

/** Throws if `xml` is not an RSS or Atom feed. */
export function readFeedItems(xml: string): FeedItem[] {
  const { format, feed } = parseFeed(xml)
  if (format === 'atom') return (feed.entries ?? []).map(readAtomEntry)
  if (format === 'json') throw new Error('Expected RSS or Atom, received JSON Feed')
  return (feed.items ?? []).map(readRssItem)
}
