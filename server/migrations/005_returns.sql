CREATE TABLE return_checks (
  sale_id uuid PRIMARY KEY REFERENCES sales,
  checked_by uuid NOT NULL REFERENCES users,
  checked_at timestamptz NOT NULL,
  complete boolean NOT NULL
);

CREATE TABLE return_lines (
  sale_line_id uuid PRIMARY KEY REFERENCES sale_lines,
  sale_id uuid NOT NULL REFERENCES return_checks,
  returned_qty integer NOT NULL CHECK (returned_qty BETWEEN 0 AND 999),
  damaged_qty integer NOT NULL CHECK (damaged_qty BETWEEN 0 AND returned_qty),
  missing_qty integer NOT NULL CHECK (missing_qty BETWEEN 0 AND 999),
  condition text CHECK (condition IN ('ok', 'damaged', 'missing')),
  note long_text,
  photo_key uuid REFERENCES media,
  version integer NOT NULL CHECK (version >= 1),
  CONSTRAINT damage_has_note CHECK (damaged_qty = 0 OR note IS NOT NULL),
  CONSTRAINT quantities_match_condition CHECK (
    CASE condition
      WHEN 'ok' THEN returned_qty >= 1 AND damaged_qty = 0
      WHEN 'damaged' THEN damaged_qty >= 1
      WHEN 'missing' THEN returned_qty = 0
      ELSE missing_qty = 0
    END
  )
);
CREATE INDEX ON return_lines (sale_id);
