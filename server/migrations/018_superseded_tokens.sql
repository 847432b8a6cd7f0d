ALTER TABLE token_pairs
  -- The pair whose refresh token was exchanged for this one. Not a foreign key, because that pair expires first.
  ADD COLUMN predecessor_id bigint,
  -- A superseded pair is invalid. It is kept until it expires, so that a replay of its refresh token is detected.
  ADD COLUMN is_superseded boolean NOT NULL DEFAULT false;
