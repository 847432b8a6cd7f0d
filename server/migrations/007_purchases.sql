CREATE TABLE project_purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  sale_id uuid REFERENCES sales ON DELETE SET NULL,
  -- With a sale_id, a copy of the sale's project name, which outlives a deleted Draft.
  project_name short_text NOT NULL,
  folded_project_name text NOT NULL,
  project_search_text text NOT NULL,
  item_name short_text NOT NULL,
  item_search_text text NOT NULL,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  warehouse_id uuid NOT NULL REFERENCES warehouses,
  photo_key uuid NOT NULL REFERENCES media,
  note long_text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON project_purchases (folded_project_name, sequence_number);
CREATE INDEX ON project_purchases (sale_id) WHERE sale_id IS NOT NULL;
CREATE INDEX project_purchases_search ON project_purchases
  USING gin ((project_search_text || ' ' || item_search_text) gin_trgm_ops) WITH (fastupdate = off);
