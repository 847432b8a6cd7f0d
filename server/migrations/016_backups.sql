CREATE TABLE installation (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  -- The media directory and each backup directory hold this id in a file.
  id uuid NOT NULL,
  has_media_directory boolean NOT NULL DEFAULT false
);
-- Not random: an upgrade that is repeated after a rollback must get the id that those files already hold.
INSERT INTO installation (id) SELECT md5(extract(epoch FROM min(run_on))::text)::uuid FROM migrations;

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
