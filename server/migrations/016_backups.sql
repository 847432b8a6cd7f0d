CREATE TABLE installation (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  -- The media directory and each backup directory hold this id in a file.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  has_media_directory boolean NOT NULL DEFAULT false
);
INSERT INTO installation DEFAULT VALUES;

-- One row per completed backup.
CREATE TABLE backups (
  created_at timestamptz NOT NULL,
  directory text NOT NULL
);

CREATE TABLE restores (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  restored_at timestamptz NOT NULL,
  backup_created_at timestamptz NOT NULL
);
