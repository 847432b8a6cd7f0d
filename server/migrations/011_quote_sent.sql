ALTER TABLE sales
  ADD COLUMN quote_sent_at timestamptz,
  ADD COLUMN is_quote_outdated boolean NOT NULL DEFAULT false;

UPDATE sales
SET quote_sent_at = sending.occurred_at,
  is_quote_outdated = sales.status = 'Draft' OR (
    sales.status = 'QuoteSent'
    AND EXISTS (SELECT FROM sale_events WHERE sale_id = sales.id AND id > sending.event_id AND type = 'SaleUpdated')
  )
FROM (
  SELECT sale_id, max(sale_events.id) AS event_id, max(occurred_at) AS occurred_at
  FROM sale_events
  JOIN sales ON sales.id = sale_id
  WHERE type IN ('MarkedSent', 'QuoteExported') AND occurred_at <= coalesce(approved_at, 'infinity')
  GROUP BY sale_id
) AS sending
WHERE sending.sale_id = sales.id;
