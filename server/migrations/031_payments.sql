ALTER TABLE company_profile ADD payment_term_days integer CHECK (payment_term_days BETWEEN 0 AND 365);

-- The result of calculateInvoiceBalance, stored by every write to the invoice or its payments. With VAT it can
-- exceed money_amount.
ALTER TABLE invoices
  ADD unpaid_amount numeric(16, 2) NOT NULL DEFAULT 0 CHECK (unpaid_amount >= 0),
  ADD CONSTRAINT unpaid_invoice_has_due_date CHECK (unpaid_amount = 0 OR due_date IS NOT NULL);
CREATE INDEX invoices_unpaid ON invoices (invoice_date, folded_invoice_no) WHERE unpaid_amount > 0;

CREATE TABLE invoice_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invoice_id uuid NOT NULL REFERENCES invoices,
  amount money_amount NOT NULL,
  date date NOT NULL,
  note long_text,
  is_final boolean NOT NULL DEFAULT false,
  closed_amount numeric(16, 2) NOT NULL DEFAULT 0 CHECK (closed_amount >= 0),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  CHECK (is_final OR closed_amount = 0),
  CHECK (amount + closed_amount > 0)
);
CREATE INDEX ON invoice_payments (invoice_id);

ANALYZE invoices;
