ALTER TABLE firms ADD COLUMN billing_address long_text;

-- A merge moves the duplicate's id and name here from firms, so that queued writes still reach the target.
CREATE TABLE merged_firms (
  id uuid PRIMARY KEY,
  name short_text NOT NULL,
  folded_name text NOT NULL,
  -- Always the end of a chain of merges.
  target_firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
  merged_at timestamptz NOT NULL
);
CREATE INDEX ON merged_firms (folded_name);
CREATE INDEX ON merged_firms (target_firm_id);
