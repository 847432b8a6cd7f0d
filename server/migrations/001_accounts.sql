CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL CHECK (char_length(username) BETWEEN 1 AND 120),
  -- Every folded_* column holds foldName() of its source column.
  folded_username text NOT NULL UNIQUE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 120),
  password_hash text NOT NULL,
  is_manager boolean NOT NULL,
  active boolean NOT NULL DEFAULT true,
  must_change_password boolean NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row per issued pair of tokens.
CREATE TABLE token_pairs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON token_pairs (session_id);

-- The table layout is that of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_records (
  user_id uuid NOT NULL,
  key uuid NOT NULL,
  request_hash bytea NOT NULL,
  response_body json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
