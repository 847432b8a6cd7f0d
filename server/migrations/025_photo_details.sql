-- Both are null when the uploader did not state them, as app 1.0.0 does not.
ALTER TABLE media
  ADD taken_at timestamptz,
  ADD source text CHECK (source IN ('camera', 'gallery'));
