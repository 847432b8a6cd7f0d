-- One unsigned byte per component. Null in the rows of release 1.0.0 until the embedding backlog job reaches them.
ALTER TABLE photo_embeddings ADD texture_vector bytea;

CREATE INDEX return_lines_by_photo ON return_lines (photo_key) WHERE photo_key IS NOT NULL;
