CREATE TABLE sale_notes (
  id uuid PRIMARY KEY,
  sale_id uuid NOT NULL REFERENCES sales ON DELETE CASCADE,
  text long_text,
  photo_keys uuid[] NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  CONSTRAINT note_has_content CHECK (text IS NOT NULL OR cardinality(photo_keys) > 0)
);
CREATE INDEX ON sale_notes (sale_id, created_at);

-- A row is never updated or deleted, so it also prevents the deletion of its sale.
CREATE TABLE signatures (
  id uuid PRIMARY KEY,
  sale_id uuid NOT NULL REFERENCES sales,
  -- The order of arrival. signed_at comes from the phones' clocks.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  signer_name short_text NOT NULL,
  path text NOT NULL,
  -- The HandoverContent that the phone showed.
  content jsonb NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  signed_at timestamptz NOT NULL
);
CREATE INDEX ON signatures (sale_id, sequence_number);
