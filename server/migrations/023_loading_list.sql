-- Derives from sale_lines and is updated by the loading list, so that lists show it without reading the lines.
ALTER TABLE sales ADD undispatched_unit_count integer NOT NULL DEFAULT 0 CHECK (undispatched_unit_count >= 0);
