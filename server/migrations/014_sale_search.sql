ALTER TABLE sales DROP COLUMN word_suffixes;
DROP FUNCTION list_word_suffixes, build_suffix_query;

UPDATE sales SET item_search_text = items.search_text
FROM (SELECT sale_id, string_agg(DISTINCT search_text, ' ') AS search_text FROM sale_lines GROUP BY sale_id) AS items
WHERE items.sale_id = sales.id AND item_search_text <> items.search_text;

-- Every word follows a space, so that LIKE '% ab%' matches the start of any word.
ALTER TABLE sales ADD COLUMN full_search_text text NOT NULL
  GENERATED ALWAYS AS (' ' || sale_number::text || ' ' || search_text || ' ' || item_search_text) STORED;

-- Every line write indexes the sale's whole text again. To bound that cost, the few sales with a long text
-- (over about 200 distinct item names) are only listed, and every search reads them.
-- Every search also reads the whole pending list, so it is limited to 256 kB instead of the default 4 MB.
CREATE INDEX sales_search ON sales USING gin (full_search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256)
  WHERE octet_length(full_search_text) <= 4000;
CREATE INDEX sales_with_long_search_text ON sales (sort_key) WHERE octet_length(full_search_text) > 4000;

-- The planner chooses between the trigram index and the list order by statistics. Without these it assumes
-- that a third of the sales have a long text, and reads the whole list to find an old project.
CREATE STATISTICS sales_search_text_length ON (octet_length(full_search_text)) FROM sales;
ANALYZE sales;
