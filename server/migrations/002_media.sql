CREATE TABLE media (
  key uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('photo', 'pdf', 'xlsx')),
  content_type text NOT NULL,
  byte_count integer NOT NULL CHECK (byte_count > 0),
  content_hash bytea NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
