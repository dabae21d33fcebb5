CREATE TABLE guides (
  id uuid PRIMARY KEY,
  -- The source file name of a bundled guide, or the id of a custom one.
  slug text NOT NULL UNIQUE,
  -- Only a 'bundled' row follows the source files; 'edited' and 'custom' rows belong to admins.
  origin text NOT NULL CHECK (origin IN ('bundled', 'edited', 'custom')),
  category text NOT NULL CHECK (category IN ('rescue_rehome', 'first_aid', 'adoption', 'care')),
  picture text NOT NULL,
  -- {locale: {title, summary, body}}; a missing translation has empty strings.
  translations jsonb NOT NULL,
  -- Null for a custom guide, which sorts after the bundled ones.
  sort_index integer,
  is_published boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE news_feeds (
  id uuid PRIMARY KEY,
  url text NOT NULL,
  source_org text NOT NULL,
  is_enabled boolean NOT NULL DEFAULT true,
  -- The validators of the last imported response, for conditional requests.
  etag text,
  last_modified text,
  checked_at timestamptz(3) NOT NULL,
  error_code text
);
-- A URL can exceed the size limit of a B-tree entry.
CREATE UNIQUE INDEX news_feeds_url_index ON news_feeds (md5(url));

CREATE TABLE news_articles (
  id uuid PRIMARY KEY,
  feed_id uuid REFERENCES news_feeds ON DELETE CASCADE,
  -- A hash of the entry's id, which identifies it within its feed.
  entry_key text,
  -- A hash of the link and title, which identifies the story across feeds and changes of id.
  fingerprint text UNIQUE,
  source_org text NOT NULL,
  title text NOT NULL,
  excerpt text NOT NULL,
  body text NOT NULL,
  source_url text,
  image_url text,
  -- An uploaded picture, which is shown instead of image_url.
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  published_at timestamptz(3) NOT NULL,
  is_published boolean NOT NULL DEFAULT true,
  -- An admin changed the article, so its feed no longer updates it.
  is_edited boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (feed_id, entry_key),
  CHECK ((feed_id IS NULL) = (entry_key IS NULL))
);
CREATE INDEX news_articles_photo_index ON news_articles (photo_id);
CREATE INDEX news_articles_newest_index ON news_articles (published_at DESC, id DESC);
