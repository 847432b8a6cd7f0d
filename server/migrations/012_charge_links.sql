ALTER TABLE sale_lines
  ADD COLUMN charged_sale_line_id uuid REFERENCES sale_lines,
  ADD COLUMN charged_condition text CHECK (charged_condition IN ('damaged', 'missing')),
  ADD CONSTRAINT charge_link_is_complete CHECK ((charged_sale_line_id IS NULL) = (charged_condition IS NULL));
CREATE INDEX ON sale_lines (charged_sale_line_id) WHERE charged_sale_line_id IS NOT NULL;

-- An existing charge line was created with its item's photo and a name such as "Clock (missing)". It is linked
-- by that name, which the history still holds after a rename, or else by the photo. Lines are linked one at a
-- time, so that of two items with one name each gets the line that fits its loss.
DO $$
DECLARE
  charge_line record;
BEGIN
  FOR charge_line IN
    SELECT sale_lines.*, parent_sale_id
    FROM sale_lines
    JOIN sales ON sales.id = sale_id
    WHERE follow_up_kind = 'DamageCharge'
    ORDER BY status = 'Cancelled', sale_number, position
  LOOP
    UPDATE sale_lines
    SET (charged_sale_line_id, charged_condition) = (
      WITH RECURSIVE line_names (name) AS (
        SELECT charge_line.item_name::text COLLATE "default"
        UNION
        SELECT change ->> 'oldValue'
        FROM line_names, sale_events, jsonb_array_elements(changes) AS change
        WHERE sale_events.sale_id = charge_line.sale_id AND type = 'LineUpdated'
          AND change ->> 'field' = 'itemName' AND change ->> 'newValue' = name
      ), losses AS (
        SELECT rental_line.id, rental_line.position, loss.condition,
          EXISTS (
            SELECT FROM line_names, unnest(loss.suffixes) AS suffix
            WHERE name IN (
              rental_line.item_name || suffix, left(rental_line.item_name, 119 - length(suffix)) || '…' || suffix
            )
          ) AS has_name,
          charge_line.photo_key IN (rental_line.photo_key, loss.return_photo_key) IS TRUE AS has_photo,
          loss.quantity - (
            SELECT coalesce(sum(quantity), 0) FROM sale_lines
            WHERE charged_sale_line_id = rental_line.id AND charged_condition = loss.condition
          ) AS uncharged_qty
        FROM return_lines
        JOIN sale_lines AS rental_line ON rental_line.id = sale_line_id
        CROSS JOIN LATERAL (VALUES
          ('damaged', damaged_qty, ARRAY[' (damaged)', ' (hasarlı)'], return_lines.photo_key),
          ('missing', missing_qty, ARRAY[' (missing)', ' (kayıp)'], NULL)
        ) AS loss (condition, quantity, suffixes, return_photo_key)
        WHERE return_lines.sale_id = charge_line.parent_sale_id
      )
      SELECT id, condition
      FROM losses
      WHERE has_name OR has_photo
      ORDER BY has_name DESC, has_photo DESC, uncharged_qty >= charge_line.quantity DESC,
        abs(uncharged_qty - charge_line.quantity), position, condition
      LIMIT 1
    )
    WHERE id = charge_line.id;
  END LOOP;
END
$$;
