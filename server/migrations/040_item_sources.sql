-- Prepares the tables from which items derive.

DROP INDEX sale_lines_folded_item_name_sale_id_idx, sale_lines_with_item_details;

-- The sale's number if it is a rental. Null for a damage charge and an extension, whose lines are not items.
-- Neither the number nor the kind of a sale ever changes.
CREATE FUNCTION get_rental_number(sale_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT sale_number FROM sales WHERE id = sale_id AND coalesce(follow_up_kind, '') NOT IN ('DamageCharge', 'Extension')
  );
END $$;

-- USING fills the column in one rewrite of the table. An UPDATE would add every row to each index again.
-- A function that takes the row type prevents a rewrite, so get_dispatched_quantity is created again, unchanged.
DROP FUNCTION get_dispatched_quantity;
ALTER TABLE sale_lines ADD rental_number integer;
ALTER TABLE sale_lines ALTER rental_number TYPE integer USING get_rental_number(sale_id);
CREATE FUNCTION get_dispatched_quantity(line sale_lines) RETURNS integer
IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN (line).is_service THEN 0 ELSE coalesce((line).dispatched_quantity, (line).quantity) END;

-- Each gives the latest lines of a name without reading its other lines.
CREATE INDEX sale_lines_by_item ON sale_lines (folded_item_name, rental_number, position) INCLUDE (is_service, unit_price)
  WHERE rental_number IS NOT NULL;
CREATE INDEX sale_lines_with_photo ON sale_lines (folded_item_name, rental_number, position)
  WHERE rental_number IS NOT NULL AND photo_key IS NOT NULL;
CREATE INDEX sale_lines_with_replacement_value ON sale_lines (folded_item_name, rental_number, position)
  WHERE rental_number IS NOT NULL AND replacement_value IS NOT NULL;

-- A frozen copy of foldName, so that this file does not change with it.
CREATE FUNCTION pg_temp.fold_item_name(name text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  -- Default_Ignorable_Code_Point.
  name := regexp_replace(name,
    '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164'
    '\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]', '', 'g');
  name := regexp_replace(name, '[\u0085\u2800]', ' ', 'g');
  name := regexp_replace(name, '[\u007f-\u009f\ufff9-\ufffc]', '', 'g');
  name := btrim(regexp_replace(normalize(name, NFC), ' +', ' ', 'g'));
  name := regexp_replace(name, '[\u0130I\u0131]|i\u0307', 'i', 'g');
  name := regexp_replace(name, '[\u2018\u2019\u02bc\u00b4`]', '''', 'g');
  name := regexp_replace(name, '[\u201c\u201d]', '"', 'g');
  name := regexp_replace(name, '[\u2010-\u2015\u2212]', '-', 'g');
  RETURN lower(name COLLATE "und-x-icu");
END $$;

ALTER TABLE project_purchases ADD folded_item_name text NOT NULL
  GENERATED ALWAYS AS (pg_temp.fold_item_name(item_name)) STORED;
ALTER TABLE project_purchases ALTER folded_item_name DROP EXPRESSION;
CREATE INDEX ON project_purchases (folded_item_name, sequence_number);

-- The goods that an Extension pays for, as they were at its approval. Its amount is divided in proportion to weight.
CREATE TABLE extended_lines (
  extension_id uuid REFERENCES sales,
  sale_line_id uuid REFERENCES sale_lines,
  weight numeric NOT NULL CHECK (weight > 0),
  PRIMARY KEY (extension_id, sale_line_id)
);
CREATE INDEX ON extended_lines (sale_line_id);

ANALYZE sale_lines, project_purchases;
