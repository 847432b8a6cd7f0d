CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE DOMAIN short_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 120);
CREATE DOMAIN long_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 2000);
-- PostgreSQL sorts NaN above every number, so a lower bound alone would accept it.
CREATE DOMAIN money_amount AS numeric(15, 2) CHECK (VALUE >= 0 AND VALUE <> 'NaN');

CREATE TABLE warehouses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name short_text COLLATE "tr-x-icu" NOT NULL,
  folded_name text NOT NULL UNIQUE,
  is_archived boolean NOT NULL DEFAULT false
);

CREATE TABLE firms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name short_text COLLATE "tr-x-icu" NOT NULL,
  folded_name text NOT NULL UNIQUE,
  -- Every search_text column holds foldSearchText() of the row's searchable text.
  search_text text NOT NULL,
  tax_office short_text,
  tax_no short_text,
  phone short_text,
  email short_text,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON firms (name);

CREATE TABLE company_profile (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  legal_name short_text,
  logo_key uuid REFERENCES media,
  address long_text,
  phone short_text,
  tax_office short_text,
  tax_no short_text,
  iban short_text,
  quote_validity_days integer CHECK (quote_validity_days BETWEEN 1 AND 365),
  terms long_text,
  vat_rate numeric(5, 2) CHECK (vat_rate BETWEEN 0 AND 100)
);
INSERT INTO company_profile DEFAULT VALUES;
