-- Find by photo reads the lines of a name whether or not they have a price.
DROP INDEX sale_lines_folded_item_name_sale_id_idx;
CREATE INDEX ON sale_lines (folded_item_name, sale_id);
CREATE INDEX return_lines_with_missing_units ON return_lines (sale_id) WHERE missing_qty > 0;
