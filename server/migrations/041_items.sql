-- Triggers append to item_changes, and refreshItems applies those rows to items before each read.
-- A write to a sale thus locks no item, and sales that share a name never wait for each other.

-- Every name of a rental line or a purchase gets a row, services included. is_listed says which rows are items.
CREATE TABLE items (
  id uuid PRIMARY KEY,
  -- The latest spelling, unless a manager or an import has fixed it.
  item_name text COLLATE "tr-x-icu" NOT NULL,
  is_name_fixed boolean NOT NULL DEFAULT false,
  aliases text[] NOT NULL DEFAULT '{}',
  search_text text NOT NULL,
  owned_quantity integer CHECK (owned_quantity >= 0),
  is_retired boolean NOT NULL DEFAULT false,

  -- An imported value replaces those of the sales up to its sale number.
  is_imported boolean NOT NULL DEFAULT false,
  list_price money_amount,
  list_price_sale_number integer NOT NULL DEFAULT 0,
  list_replacement_value money_amount,
  list_replacement_sale_number integer NOT NULL DEFAULT 0,

  -- Accumulated from item_changes.
  earned_amount numeric(20, 2) NOT NULL DEFAULT 0,
  last_used_at timestamptz,

  -- Set by updateItemDigests.
  has_goods boolean NOT NULL DEFAULT false,
  is_service boolean NOT NULL DEFAULT false,
  last_entered_at timestamptz NOT NULL DEFAULT 'epoch',
  last_sale_number integer,
  last_position integer,
  last_unit_price money_amount,
  last_price_sale_number integer,
  replacement_value money_amount,
  cover_photo_key uuid,
  outstanding_quantity integer NOT NULL DEFAULT 0,
  -- The quantity of each booking, by sale id.
  booked_quantities jsonb NOT NULL DEFAULT '{}',

  is_listed boolean NOT NULL
    GENERATED ALWAYS AS (has_goods OR (is_imported AND NOT is_service) OR owned_quantity IS NOT NULL) STORED,
  -- All three ascend, because an index cannot seek to a cursor in a sort with mixed directions.
  earnings_rank numeric NOT NULL GENERATED ALWAYS AS (-earned_amount) STORED,
  recency_rank numeric NOT NULL GENERATED ALWAYS AS (-extract(EPOCH FROM last_entered_at AT TIME ZONE 'UTC')) STORED,
  usage_rank numeric NOT NULL GENERATED ALWAYS AS (
    CASE WHEN outstanding_quantity > 0 THEN 1e12
      ELSE extract(EPOCH FROM coalesce(last_used_at, last_entered_at) AT TIME ZONE 'UTC') END
  ) STORED
);
CREATE INDEX ON items (item_name);
CREATE INDEX ON items (earnings_rank, item_name);
CREATE INDEX ON items (recency_rank, item_name);
CREATE INDEX ON items (usage_rank, item_name);
CREATE INDEX items_search ON items USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TABLE item_names (
  folded_name text PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items,
  -- A merge leaves it unchanged, so that a queued write to the merged item still reaches item_id.
  original_item_id uuid NOT NULL
);
CREATE INDEX ON item_names (item_id);
CREATE INDEX ON item_names (original_item_id);

-- The photo stays on its line, return or purchase, but is no longer an example of the item.
CREATE TABLE removed_item_photos (
  item_id uuid REFERENCES items ON DELETE CASCADE,
  photo_key uuid REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (item_id, photo_key)
);

-- The return lines with damaged or missing units, which an index on return_lines could not find by name.
CREATE TABLE item_losses (
  sale_line_id uuid PRIMARY KEY REFERENCES return_lines ON DELETE CASCADE,
  folded_name text NOT NULL,
  rental_number integer NOT NULL,
  damaged_qty integer NOT NULL,
  missing_qty integer NOT NULL
);
CREATE INDEX ON item_losses (folded_name);

CREATE TABLE item_changes (
  folded_name text NOT NULL,
  -- Is added to items.earned_amount.
  earned_amount numeric NOT NULL DEFAULT 0,
  -- Raises items.last_used_at.
  used_at timestamptz,
  -- Whether items.last_used_at must be calculated again from every line.
  is_dispatch_corrected boolean NOT NULL DEFAULT false
);

-- used_at is the last time that the line's units are known to have been out. Null if they never left.
CREATE VIEW line_uses AS
SELECT line.id AS sale_line_id, line.sale_id, folded_item_name AS folded_name,
  CASE WHEN get_dispatched_quantity(line) > 0 THEN coalesce(returned_at, checked_at, dispatched_at) END AS used_at
FROM sale_lines AS line
JOIN sales ON sales.id = line.sale_id
LEFT JOIN return_checks ON return_checks.sale_id = sales.id
WHERE rental_number IS NOT NULL;

-- The SQL form of calculateAgreedShare for each line of goods. A share is the difference of two rounded running
-- totals, so the shares of goods and services add up to approved_amount. Its inputs are locked by the approval.
CREATE FUNCTION list_item_shares(sale_id uuid, status sale_status, quote_total numeric, approved_amount numeric)
RETURNS TABLE (folded_name text, amount numeric)
STABLE
BEGIN ATOMIC
  SELECT folded_item_name,
    round(approved_amount * running_weight / total_weight, 2)
      - round(approved_amount * (running_weight - weight) / total_weight, 2)
  FROM (
    SELECT folded_item_name, is_service, weight,
      sum(weight) OVER (ORDER BY rental_number, position ROWS UNBOUNDED PRECEDING) AS running_weight,
      sum(weight) OVER () AS total_weight
    FROM (
      SELECT folded_item_name, is_service, rental_number, position,
        CASE WHEN quote_total = 0 THEN quantity ELSE quantity * unit_price END AS weight
      FROM sale_lines
      WHERE sale_id = list_item_shares.sale_id AND rental_number IS NOT NULL
      UNION ALL
      SELECT folded_item_name, is_service, rental_number, position, weight
      FROM extended_lines
      JOIN sale_lines ON id = sale_line_id
      WHERE extension_id = list_item_shares.sale_id
    ) AS weighted_lines
  ) AS lines
  WHERE NOT is_service AND weight > 0 AND approved_amount IS NOT NULL AND status <> 'Cancelled';
END;

CREATE FUNCTION log_earnings_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_changes (folded_name, earned_amount)
  SELECT folded_name, -amount FROM list_item_shares(OLD.id, OLD.status, OLD.quote_total, OLD.approved_amount)
  UNION ALL
  SELECT folded_name, amount FROM list_item_shares(NEW.id, NEW.status, NEW.quote_total, NEW.approved_amount);
  RETURN NULL;
END $$;
CREATE TRIGGER log_earnings_change AFTER UPDATE OF status, approved_amount ON sales FOR EACH ROW
WHEN ((OLD.status = 'Cancelled', OLD.approved_amount) IS DISTINCT FROM (NEW.status = 'Cancelled', NEW.approved_amount))
EXECUTE FUNCTION log_earnings_change();

CREATE FUNCTION log_sale_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_changes (folded_name, used_at, is_dispatch_corrected)
  SELECT folded_name, used_at, OLD.dispatched_at IS NOT NULL AND NEW.dispatched_at IS NULL
  FROM line_uses
  WHERE sale_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER log_sale_change AFTER UPDATE OF status, approved_at, dispatched_at, returned_at ON sales FOR EACH ROW
WHEN (
  (OLD.status = 'Cancelled', OLD.approved_at, OLD.dispatched_at, OLD.returned_at)
  IS DISTINCT FROM (NEW.status = 'Cancelled', NEW.approved_at, NEW.dispatched_at, NEW.returned_at)
)
EXECUTE FUNCTION log_sale_change();

CREATE FUNCTION log_line_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_changes (folded_name, is_dispatch_corrected)
  SELECT folded_name, 0 IN (OLD.dispatched_quantity, NEW.dispatched_quantity) IS TRUE
  FROM (VALUES (OLD.folded_item_name), (nullif(NEW.folded_item_name, OLD.folded_item_name))) AS names (folded_name)
  WHERE folded_name IS NOT NULL AND coalesce(OLD.rental_number, NEW.rental_number) IS NOT NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER log_line_change AFTER INSERT OR UPDATE OR DELETE ON sale_lines FOR EACH ROW
EXECUTE FUNCTION log_line_change();

CREATE FUNCTION log_return_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_changes (folded_name, used_at)
  SELECT folded_name, used_at FROM line_uses WHERE sale_line_id = NEW.sale_line_id;
  IF OLD.damaged_qty + OLD.missing_qty > 0 THEN
    DELETE FROM item_losses WHERE sale_line_id = NEW.sale_line_id;
  END IF;
  IF NEW.damaged_qty + NEW.missing_qty > 0 THEN
    INSERT INTO item_losses
    SELECT id, folded_item_name, rental_number, NEW.damaged_qty, NEW.missing_qty FROM sale_lines WHERE id = NEW.sale_line_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER log_return_change AFTER INSERT OR UPDATE ON return_lines FOR EACH ROW
EXECUTE FUNCTION log_return_change();

CREATE FUNCTION log_purchase_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_changes (folded_name) SELECT unnest(array_remove(ARRAY[OLD.folded_item_name, NEW.folded_item_name], NULL));
  RETURN NULL;
END $$;
CREATE TRIGGER log_purchase_change AFTER INSERT OR UPDATE OF item_name, photo_key OR DELETE ON project_purchases FOR EACH ROW
EXECUTE FUNCTION log_purchase_change();

-- Does the triggers' work for records that were stored without them. It needs the tables of this file to be empty.
CREATE PROCEDURE log_existing_records()
LANGUAGE sql AS $$
  INSERT INTO item_losses
  SELECT id, folded_item_name, rental_number, damaged_qty, missing_qty
  FROM return_lines
  JOIN sale_lines ON id = sale_line_id
  WHERE damaged_qty > 0 OR missing_qty > 0;

  INSERT INTO item_changes (folded_name, used_at) SELECT folded_name, max(used_at) FROM line_uses GROUP BY folded_name;

  INSERT INTO item_changes (folded_name, earned_amount)
  SELECT folded_name, sum(amount) FROM sales, list_item_shares(id, status, quote_total, approved_amount) GROUP BY folded_name;

  INSERT INTO item_changes (folded_name) SELECT DISTINCT folded_item_name FROM project_purchases;
$$;
CALL log_existing_records();
ANALYZE item_losses, item_changes;
