ALTER TABLE moderation_cases
  DROP CONSTRAINT moderation_cases_target_type_check,
  ADD CONSTRAINT moderation_cases_target_type_check
    CHECK (target_type IN ('listing', 'report', 'showcase', 'conversation'));

-- A deleted profile that has a case keeps an emptied row, so that its id cannot be used again.
ALTER TABLE showcases ADD COLUMN is_deleted boolean NOT NULL DEFAULT false;
