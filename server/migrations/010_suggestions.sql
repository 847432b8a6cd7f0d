CREATE TABLE photo_embeddings (
  -- The key in each server's vector index. Inserts are serialised, so ids become visible in ascending order.
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  photo_key uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  model_version text NOT NULL,
  -- vector and color_histogram hold one unsigned byte per component.
  vector bytea NOT NULL,
  color_histogram bytea NOT NULL,
  label_probabilities jsonb NOT NULL,
  UNIQUE (photo_key, model_version)
);
-- A lookup reads about 100 vectors; by default each would be compressed or moved to a TOAST table.
ALTER TABLE photo_embeddings SET (toast_tuple_target = 8160);

CREATE INDEX ON sale_lines (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON sale_lines (folded_item_name, sale_id) WHERE unit_price > 0;
CREATE INDEX ON project_purchases (photo_key);
