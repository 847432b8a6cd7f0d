CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL UNIQUE REFERENCES sales,
  invoice_no short_text NOT NULL,
  folded_invoice_no text NOT NULL,
  invoice_date date NOT NULL,
  amount money_amount NOT NULL CHECK (amount > 0),
  pdf_key uuid NOT NULL REFERENCES media
);
CREATE UNIQUE INDEX invoices_number_per_year ON invoices (folded_invoice_no, extract(YEAR FROM invoice_date));
CREATE INDEX ON invoices (invoice_date, folded_invoice_no);

CREATE INDEX sales_awaiting_invoice ON sales (coalesce(returned_at, approved_at, created_at), sale_number)
  WHERE status IN ('Approved', 'Returned');
