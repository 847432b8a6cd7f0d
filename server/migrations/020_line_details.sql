ALTER TABLE sale_lines
  ADD is_service boolean NOT NULL DEFAULT false,
  ADD group_name short_text,
  ADD note long_text,
  ADD replacement_value money_amount CHECK (replacement_value <= 1000000),
  -- Null until the loading list records a count.
  ADD dispatched_quantity integer CHECK (dispatched_quantity BETWEEN 0 AND quantity);

-- The SQL form of getDispatchedQuantity.
CREATE FUNCTION get_dispatched_quantity(line sale_lines) RETURNS integer
IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN (line).is_service THEN 0 ELSE coalesce((line).dispatched_quantity, (line).quantity) END;

DROP INDEX sales_active, sales_awaiting_dispatch;

ALTER TABLE sales
  ADD service_line_count integer NOT NULL DEFAULT 0 CHECK (service_line_count BETWEEN 0 AND line_count),
  -- The SQL form of hasGoods.
  ADD has_goods boolean NOT NULL GENERATED ALWAYS AS (
    coalesce(follow_up_kind, '') NOT IN ('DamageCharge', 'Extension') AND (line_count = 0 OR service_line_count < line_count)
  ) STORED,
  DROP CONSTRAINT sales_follow_up_kind_check,
  ADD CHECK (follow_up_kind IN ('RentAgain', 'AddItems', 'DamageCharge', 'Extension')),
  DROP CONSTRAINT charge_is_not_dispatched,
  ADD CONSTRAINT dispatched_sale_has_goods CHECK (has_goods OR dispatched_at IS NULL);

-- Serves the filters outstanding, overdue and active.
CREATE INDEX sales_active ON sales (sort_key)
  WHERE status IN ('Draft', 'QuoteSent', 'Approved')
    OR (dispatched_at IS NOT NULL AND returned_at IS NULL)
    OR (status = 'Invoiced' AND dispatched_at IS NULL AND has_goods);
CREATE INDEX sales_awaiting_dispatch ON sales (delivery_date)
  WHERE status IN ('Approved', 'Invoiced') AND dispatched_at IS NULL AND has_goods;
