-- A project is the sales of one firm that share folded_project_name.

-- A frozen copy of foldName, so that this file does not change with it.
CREATE FUNCTION pg_temp.fold_project_name(name text) RETURNS text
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

-- A generated column is filled in one rewrite of the table. An UPDATE would add every row to each index again.
ALTER TABLE sales ADD folded_project_name text NOT NULL
  GENERATED ALWAYS AS (pg_temp.fold_project_name(project_name)) STORED;
ALTER TABLE sales ALTER folded_project_name DROP EXPRESSION;

DROP INDEX sales_firm_id_idx;
CREATE INDEX ON sales (firm_id, folded_project_name, sale_number);
ANALYZE sales;
