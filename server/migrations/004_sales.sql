CREATE TYPE sale_status AS ENUM ('Draft', 'QuoteSent', 'Approved', 'OnRent', 'Returned', 'Invoiced', 'Cancelled');

-- Ascends by status, then from the newest delivery date and sale number to the oldest. An index cannot seek
-- to a cursor in a sort with mixed directions, so the three values are packed into one integer.
CREATE FUNCTION calculate_sale_sort_key(status sale_status, delivery_date date, sale_number integer)
RETURNS bigint IMMUTABLE PARALLEL SAFE
RETURN array_position('{Draft,QuoteSent,Approved,OnRent,Returned,Invoiced,Cancelled}'::sale_status[], status)
  * 1e15::bigint - (delivery_date - date '2000-01-01') * 1e10::bigint - sale_number;

-- A word contains a term when one of its suffixes starts with the term. Unlike pg_trgm, an index of suffixes
-- serves short terms and punctuation, and does not mistake parts of different words for a match.
-- Every line write indexes the whole text again. To bound that cost, a long text (about 200 distinct item
-- names) gets the single lexeme ' ', which every query matches.
CREATE FUNCTION list_word_suffixes(source text) RETURNS tsvector
IMMUTABLE
RETURN array_to_tsvector(CASE WHEN octet_length(source) > 4000 THEN ARRAY[' '] ELSE ARRAY(
  SELECT substr(word, generate_series(1, length(word)), 8)
  FROM (SELECT DISTINCT string_to_table(source, ' ') AS word) AS words
) END);

-- The cast from tsvector quotes the term.
CREATE FUNCTION build_suffix_query(term text) RETURNS tsquery
IMMUTABLE
RETURN (array_to_tsvector(ARRAY[left(term, 8)])::text || $$:* | ' '$$)::tsquery;

CREATE TABLE sales (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  version integer NOT NULL DEFAULT 1,
  status sale_status NOT NULL DEFAULT 'Draft',
  firm_id uuid NOT NULL REFERENCES firms,
  warehouse_id uuid NOT NULL REFERENCES warehouses,
  project_name short_text NOT NULL,
  contact_name short_text,
  search_text text NOT NULL,
  delivery_address long_text,
  delivery_date date NOT NULL,
  return_due_date date CHECK (return_due_date >= delivery_date),
  sort_key bigint NOT NULL GENERATED ALWAYS AS (calculate_sale_sort_key(status, delivery_date, sale_number)) STORED,
  -- The next four columns derive from sale_lines and are updated by every line write.
  item_search_text text NOT NULL DEFAULT '',
  line_count integer NOT NULL DEFAULT 0 CHECK (line_count BETWEEN 0 AND 2000),
  cover_photo_key uuid,
  quote_total money_amount NOT NULL DEFAULT 0,
  word_suffixes tsvector NOT NULL
    GENERATED ALWAYS AS (list_word_suffixes(search_text || ' #' || sale_number::text || ' ' || item_search_text)) STORED,
  approved_amount money_amount CHECK (approved_amount > 0),
  parent_sale_id uuid REFERENCES sales ON DELETE SET NULL,
  follow_up_kind text CHECK (follow_up_kind IN ('RentAgain', 'AddItems', 'DamageCharge')),
  approved_at timestamptz,
  dispatched_at timestamptz,
  returned_at timestamptz,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT approved_sale_has_amount
    CHECK (status IN ('Draft', 'QuoteSent', 'Cancelled') OR approved_amount IS NOT NULL),
  CONSTRAINT rented_sale_is_dispatched
    CHECK (status NOT IN ('OnRent', 'Returned') OR dispatched_at IS NOT NULL),
  CONSTRAINT charge_is_not_dispatched
    CHECK (follow_up_kind IS DISTINCT FROM 'DamageCharge' OR dispatched_at IS NULL)
);
CREATE INDEX ON sales (sort_key);
CREATE INDEX ON sales (status, sort_key);
CREATE INDEX ON sales (warehouse_id, sort_key);
-- Serves the filters outstanding, overdue and active.
CREATE INDEX sales_active ON sales (sort_key)
  WHERE status IN ('Draft', 'QuoteSent', 'Approved')
    OR (dispatched_at IS NOT NULL AND returned_at IS NULL)
    OR (status = 'Invoiced' AND dispatched_at IS NULL AND follow_up_kind IS DISTINCT FROM 'DamageCharge');
CREATE INDEX sales_awaiting_dispatch ON sales (delivery_date)
  WHERE status IN ('Approved', 'Invoiced') AND dispatched_at IS NULL AND follow_up_kind IS DISTINCT FROM 'DamageCharge';
CREATE INDEX ON sales (delivery_date);
CREATE INDEX ON sales (firm_id);
CREATE INDEX ON sales (parent_sale_id) WHERE parent_sale_id IS NOT NULL;
-- Every search reads the whole pending list, so it is limited to 256 kB instead of the default 4 MB.
CREATE INDEX sales_search ON sales USING gin (word_suffixes) WITH (gin_pending_list_limit = 256);

CREATE TABLE sale_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES sales ON DELETE CASCADE,
  position integer NOT NULL CHECK (position >= 0),
  item_name short_text NOT NULL,
  folded_item_name text NOT NULL,
  search_text text NOT NULL,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  unit_price money_amount NOT NULL CHECK (unit_price <= 1000000),
  photo_key uuid REFERENCES media,
  suggested_names text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON sale_lines (sale_id, position);

CREATE TABLE sale_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  sale_id uuid NOT NULL REFERENCES sales ON DELETE CASCADE,
  type text NOT NULL,
  -- Null for the scheduled dispatch job.
  actor_id uuid REFERENCES users,
  occurred_at timestamptz NOT NULL,
  changes jsonb NOT NULL,
  PRIMARY KEY (sale_id, id)
);
