CREATE TABLE quote_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES sales ON DELETE CASCADE,
  -- The sale's version after the export. It orders the files even when the clocks of two servers differ.
  sale_version integer NOT NULL,
  format text NOT NULL CHECK (format IN ('pdf', 'xlsx')),
  language text NOT NULL CHECK (language IN ('en', 'tr')),
  revision integer NOT NULL CHECK (revision >= 1),
  -- Identifies the quoted content, independent of format, language and export date.
  content_hash text NOT NULL,
  quote_total money_amount NOT NULL,
  file_key uuid NOT NULL REFERENCES media,
  file_name text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (sale_id, sale_version)
);
