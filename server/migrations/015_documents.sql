ALTER TABLE sales ADD COLUMN vat_rate numeric(5, 2) CHECK (vat_rate BETWEEN 0 AND 100);

-- Earlier rates were not recorded, so an approved sale keeps the rate that its quote prints at the upgrade.
UPDATE sales SET vat_rate = (SELECT vat_rate FROM company_profile) WHERE approved_at IS NOT NULL;

-- An export looks for a stored document with the same bytes.
CREATE INDEX ON media (content_hash) WHERE kind <> 'photo';
