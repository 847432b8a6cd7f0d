-- Keys now ignore invisible characters and the kind of dash, and search texts are split at punctuation.
-- The temporary functions are frozen copies of foldName and foldSearchText, so that this file does not change
-- with them. They take a stored key, whose case is already folded.

CREATE FUNCTION pg_temp.refold_name(folded_text text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  -- Default_Ignorable_Code_Point.
  folded_text := regexp_replace(folded_text,
    '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164'
    '\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]', '', 'g');
  folded_text := regexp_replace(folded_text, '[\u0085\u2800]', ' ', 'g');
  folded_text := regexp_replace(folded_text, '[\u007f-\u009f\ufff9-\ufffc]', '', 'g');
  folded_text := btrim(regexp_replace(normalize(folded_text, NFC), ' +', ' ', 'g'));
  folded_text := regexp_replace(folded_text, '[\u02bc\u00b4`]', '''', 'g');
  RETURN regexp_replace(folded_text, '[\u2010-\u2015\u2212]', '-', 'g');
END $$;

CREATE FUNCTION pg_temp.refold_search_text(search_text text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  punctuation CONSTANT text := '[!"#&-*,-/:;?@\[-\]_{|}\u00a1\u00ab\u00b7\u00bb\u00bf\u060c\u061f\u2010-\u205e]';
  symbols CONSTANT text := '[$%+<=>^~\u00a2-\u00a9\u00ae\u00b0\u00b1\u00d7\u00f7\u20a0-\u2bff\U0001f000-\U0001faff]';
BEGIN
  search_text := normalize(pg_temp.refold_name(search_text), NFKD);
  search_text := lower(regexp_replace(search_text, '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu");
  search_text := concat_ws(' ',
    search_text,
    replace(regexp_replace(search_text, '(?<![a-z0-9_])([a-z])\. ?(?=[a-z](?![a-z0-9_]))', '\1', 'g'), '''', ''),
    regexp_replace(search_text, punctuation, '', 'g'));
  search_text := regexp_replace(search_text, punctuation || '|' || symbols, ' \& ', 'g');
  RETURN array_to_string(ARRAY(
    SELECT token
    FROM string_to_table(search_text, ' ') WITH ORDINALITY AS tokens (token, number)
    WHERE token <> ''
    GROUP BY token
    ORDER BY min(number)
  ), ' ');
END $$;

-- Unique keys can now collide. Every row first gets a distinct key: the new one, a line feed and the row's id.
-- One row of each group then drops that suffix. The others keep it, and with it their name and references.

UPDATE firms
SET folded_name = pg_temp.refold_name(folded_name) || E'\n' || id, search_text = pg_temp.refold_search_text(search_text);
UPDATE firms SET folded_name = split_part(folded_name, E'\n', 1)
WHERE id IN (
  SELECT first_value(id) OVER (PARTITION BY split_part(folded_name, E'\n', 1) ORDER BY is_archived, octet_length(name), id)
  FROM firms
);

UPDATE warehouses SET folded_name = pg_temp.refold_name(folded_name) || E'\n' || id;
UPDATE warehouses SET folded_name = split_part(folded_name, E'\n', 1)
WHERE id IN (
  SELECT first_value(id) OVER (PARTITION BY split_part(folded_name, E'\n', 1) ORDER BY is_archived, octet_length(name), id)
  FROM warehouses
);

UPDATE invoices SET folded_invoice_no = pg_temp.refold_name(folded_invoice_no) || E'\n' || id;
UPDATE invoices SET folded_invoice_no = split_part(folded_invoice_no, E'\n', 1)
WHERE id IN (
  SELECT first_value(id) OVER (
    PARTITION BY split_part(folded_invoice_no, E'\n', 1), extract(YEAR FROM invoice_date)
    ORDER BY octet_length(invoice_no), id
  )
  FROM invoices
);

-- The key that an UPDATE stores. A row with a suffix keeps it until it is renamed, and so stays editable.
CREATE FUNCTION choose_unique_key(stored_key text, new_key text) RETURNS text
IMMUTABLE
RETURN CASE WHEN starts_with(stored_key, new_key || E'\n') THEN stored_key ELSE new_key END;

UPDATE users SET folded_username = pg_temp.refold_name(folded_username) || E'\n' || id;
UPDATE users SET folded_username = split_part(folded_username, E'\n', 1)
WHERE NOT starts_with(folded_username, E'\n') AND id IN (
  SELECT first_value(id) OVER (
    PARTITION BY split_part(folded_username, E'\n', 1)
    ORDER BY NOT active, must_change_password, octet_length(username), id
  )
  FROM users
);

-- Sign-in and the admin command find an account by its key alone, so a colliding or blank username is replaced
-- with one that can be typed: the second "ali" becomes "ali-2".
DO $$
DECLARE
  account record;
  number integer;
BEGIN
  FOR account IN
    SELECT id, coalesce(nullif(left(split_part(folded_username, E'\n', 1), 110), ''), 'user') || '-' AS prefix
    FROM users
    WHERE strpos(folded_username, E'\n') > 0
    ORDER BY id
  LOOP
    number := 2;
    WHILE EXISTS (SELECT FROM users WHERE folded_username = account.prefix || number) LOOP
      number := number + 1;
    END LOOP;
    UPDATE users SET username = account.prefix || number, folded_username = account.prefix || number WHERE id = account.id;
  END LOOP;
END $$;

-- The other keys are not unique.

UPDATE sales SET search_text = pg_temp.refold_search_text(search_text)
WHERE search_text <> pg_temp.refold_search_text(search_text);

-- Lines repeat few names, so each name is folded once.
WITH items AS MATERIALIZED (
  SELECT folded_item_name AS old_key, pg_temp.refold_name(folded_item_name) AS new_key,
    pg_temp.refold_search_text(folded_item_name) AS new_search_text
  FROM sale_lines
  GROUP BY folded_item_name
)
UPDATE sale_lines SET folded_item_name = new_key, search_text = new_search_text
FROM items
WHERE folded_item_name = old_key AND (folded_item_name, search_text) <> (new_key, new_search_text);

UPDATE expenses SET folded_category = pg_temp.refold_name(folded_category)
WHERE folded_category <> pg_temp.refold_name(folded_category);

UPDATE project_purchases
SET folded_project_name = pg_temp.refold_name(folded_project_name),
  project_search_text = pg_temp.refold_search_text(project_search_text),
  item_search_text = pg_temp.refold_search_text(item_search_text);
