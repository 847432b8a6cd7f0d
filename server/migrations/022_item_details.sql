-- A suggestion reads these few lines of a name without scanning its other lines.
CREATE INDEX sale_lines_with_item_details ON sale_lines (folded_item_name)
  WHERE is_service OR replacement_value IS NOT NULL;
