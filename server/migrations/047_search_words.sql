-- item_search_text now holds each word once instead of each name, so a sale with hundreds of names fits the trigram
-- index. A shorter text finds the same sales in either form, and is left as it is.
UPDATE sales
SET item_search_text = (SELECT coalesce(string_agg(DISTINCT word, ' '), '') FROM string_to_table(item_search_text, ' ') AS word)
WHERE octet_length(full_search_text) > 4000;

-- Every search of sales or invoices looks its terms up in the firms first.
CREATE INDEX firms_search ON firms USING gin ((' ' || search_text) gin_trgm_ops) WITH (fastupdate = off);

-- With the searched columns included, PostgreSQL reads this whole index in preference to the trigram index.
DROP INDEX sales_in_invoice_order;
CREATE INDEX sales_in_invoice_order ON sales (invoice_sort_date, invoice_sort_no) INCLUDE (invoice_id, firm_id)
  WHERE invoice_id IS NOT NULL;

ANALYZE sales, firms;
