-- sales.invoice_id says which sales an invoice covers. invoices.sale_id is the one of them that it is listed under.
ALTER TABLE sales
  ADD invoice_id uuid,
  -- Copies of invoice_date and folded_invoice_no, so that a search reads sales in the order of the invoice list.
  ADD invoice_sort_date date,
  ADD invoice_sort_no text;
UPDATE sales SET invoice_id = invoices.id, invoice_sort_date = invoice_date, invoice_sort_no = folded_invoice_no
FROM invoices
WHERE invoices.sale_id = sales.id;
ALTER TABLE sales
  ADD FOREIGN KEY (invoice_id) REFERENCES invoices,
  ADD CONSTRAINT invoice_matches_status CHECK (status = 'OnRent' OR (status = 'Invoiced') = (invoice_id IS NOT NULL));
CREATE INDEX ON sales (invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX sales_in_invoice_order ON sales (invoice_sort_date, invoice_sort_no)
  INCLUDE (invoice_id, firm_id, sale_number, search_text) WHERE invoice_id IS NOT NULL;
CREATE INDEX sales_invoice_search ON sales USING gin ((' ' || search_text) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE invoice_id IS NOT NULL;
-- The planner ignores the statistics of a partial index.
CREATE STATISTICS sales_search_words ON (' ' || search_text) FROM sales;

DROP INDEX sales_awaiting_invoice;
CREATE INDEX sales_uninvoiced ON sales (coalesce(returned_at, approved_at, created_at), sale_number)
  WHERE status IN ('Approved', 'OnRent', 'Returned') AND invoice_id IS NULL;

ALTER TABLE invoices
  DROP CONSTRAINT invoices_sale_id_key,
  ADD vat_rate numeric(5, 2) CHECK (vat_rate BETWEEN 0 AND 100),
  ADD due_date date CHECK (due_date >= invoice_date),
  -- The number without diacritics, punctuation and the suffix of a collided key.
  ADD search_text text NOT NULL GENERATED ALWAYS AS (
    regexp_replace(normalize(split_part(folded_invoice_no, E'\n', 1), NFKD), '[\u0300-\u036f ./_-]', '', 'g')
  ) STORED;
UPDATE invoices SET vat_rate = sales.vat_rate FROM sales WHERE sales.id = invoices.sale_id AND sales.vat_rate IS NOT NULL;
CREATE INDEX ON invoices (sale_id);
CREATE INDEX invoices_search ON invoices USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

ANALYZE sales, invoices;
