CREATE TABLE expenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  warehouse_id uuid NOT NULL REFERENCES warehouses,
  date date NOT NULL,
  category short_text COLLATE "tr-x-icu" NOT NULL,
  folded_category text NOT NULL,
  amount money_amount NOT NULL CHECK (amount > 0),
  note long_text
);
CREATE INDEX ON expenses (date, sequence_number);
