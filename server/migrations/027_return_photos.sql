-- The photos after photo_key. Null when there are none.
ALTER TABLE return_lines
  ADD additional_photo_keys uuid[]
    CHECK (additional_photo_keys IS NULL OR (photo_key IS NOT NULL AND cardinality(additional_photo_keys) > 0));
