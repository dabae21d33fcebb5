-- The importer reads a reference of "101.0" or "1.01E+02" as "101", so stored references must match.
-- Where several places would share a reference, only one takes it.
UPDATE places SET source_ref = normalized_ref
FROM (
  SELECT DISTINCT ON (normalized_ref) id, trim_scale(
    substring(source_ref FROM '^\d{1,15}(?:\.00?|(?:\.\d{1,14})?[Ee][+-]\d{1,2})$')::numeric
  )::text AS normalized_ref
  FROM places
  ORDER BY normalized_ref, is_deleted, id
) AS candidates
WHERE places.id = candidates.id AND normalized_ref IS NOT NULL
  AND NOT EXISTS (SELECT FROM places AS others WHERE others.source_ref = normalized_ref);
