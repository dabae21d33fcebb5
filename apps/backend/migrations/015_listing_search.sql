DROP INDEX listings_search_index;

-- Adds the unstemmed words and the state's other names, and removes the unused word positions.
ALTER TABLE listings
  ALTER search_vector TYPE tsvector USING strip(search_vector
    || to_tsvector('simple',
      regexp_replace(concat_ws(' ', name, breed, city, description), '[^A-Za-z]+', ' ', 'g'))
    || to_tsvector('pet_search', CASE state
      WHEN 'Johor' THEN 'johore jhr 柔佛'
      WHEN 'Kedah' THEN 'kdh 吉打'
      WHEN 'Kelantan' THEN 'ktn 吉兰 兰丹 吉蘭 蘭丹'
      WHEN 'Kuala Lumpur' THEN 'kl wpkl k kul 吉隆 隆坡'
      WHEN 'Labuan' THEN 'lbn 纳闽 納閩'
      WHEN 'Melaka' THEN 'malacca mlk 马六 六甲 馬六'
      WHEN 'Negeri Sembilan' THEN 'negri n n9 ns nsn 森美 美兰 美蘭'
      WHEN 'Pahang' THEN 'phg 彭亨'
      WHEN 'Perak' THEN 'prk 霹雳 霹靂'
      WHEN 'Perlis' THEN 'pls 玻璃 璃市'
      WHEN 'Pulau Pinang' THEN 'penang p png 槟城 檳城'
      WHEN 'Putrajaya' THEN 'pjy 布城'
      WHEN 'Sabah' THEN 'sbh 沙巴'
      WHEN 'Sarawak' THEN 'swk 砂拉 拉越'
      WHEN 'Selangor' THEN 'sgr sel 雪兰 兰莪 雪蘭 蘭莪'
      WHEN 'Terengganu' THEN 'trengganu trg 登嘉 嘉楼 嘉樓'
      ELSE '' END)),
  ALTER search_vector SET STORAGE MAIN;

-- The search index holds the keys below instead of the vector, because GIN intersects exact keys
-- quickly, whereas a prefix or a range makes it collect all of that condition's rows first.

CREATE FUNCTION build_day_key(published_at timestamptz) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN 'day:' || ((published_at AT TIME ZONE 'UTC')::date - '1970-01-01')::text;

CREATE FUNCTION build_cell_key(lat double precision, lng double precision) RETURNS text
  LANGUAGE sql IMMUTABLE
  RETURN 'cell:' || (lat * 1000)::integer::text || '/' || (lng * 1000)::integer::text;

-- A null argument is a filter that is not set. Returns null if none is set.
CREATE FUNCTION build_filter_key(
  state text, species text, gender text, vaccinated boolean, spayed boolean
) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN nullif(
    coalesce(state, '') || '/' || coalesce(species, '') || '/' || coalesce(gender, '') || '/'
      || coalesce(vaccinated::text, '') || '/' || coalesce(spayed::text, ''),
    '////');

-- A listing's keys: its words, their prefixes of 3 to 8 letters, each combination of the filters
-- that it meets, its day and its cell.
CREATE FUNCTION list_listing_keys(
  words tsvector, state text, species text, gender text, vaccinated boolean, spayed boolean,
  published_at timestamptz, lat double precision, lng double precision
) RETURNS text[] LANGUAGE sql IMMUTABLE COST 1000
  RETURN tsvector_to_array(words) || ARRAY(
    SELECT left(word, generate_series(3, least(length(word) - 1, 8))) || '*'
    FROM unnest(tsvector_to_array(words)) AS word
    UNION ALL
    SELECT build_filter_key(
      CASE WHEN mask & 1 > 0 THEN state END,
      CASE WHEN mask & 2 > 0 THEN species END,
      CASE WHEN mask & 4 > 0 THEN gender END,
      CASE WHEN mask & 8 > 0 THEN vaccinated END,
      CASE WHEN mask & 16 > 0 THEN spayed END)
    FROM generate_series(1, 31) AS mask
  ) || ARRAY[build_day_key(published_at), build_cell_key(lat, lng)];

-- Every search reads the whole pending list, so it is kept to 512 kB instead of 4 MB.
CREATE INDEX listings_search_index ON listings USING gin ((list_listing_keys(
    search_vector, state, species, gender, vaccinated, spayed, published_at, area_lat, area_lng
  ) COLLATE "C"))
  WITH (gin_pending_list_limit = 512)
  WHERE visible_status = 'available';

-- The same index of one listing in 64, which estimates a search's matches at a 64th of the cost.
CREATE INDEX listings_search_sample_index ON listings USING gin ((list_listing_keys(
    search_vector, state, species, gender, vaccinated, spayed, published_at, area_lat, area_lng
  ) COLLATE "C"))
  WITH (fastupdate = off)
  WHERE visible_status = 'available' AND get_byte(uuid_send(id), 15) < 4;

ANALYZE listings;
