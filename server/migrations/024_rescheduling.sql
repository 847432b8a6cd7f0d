ALTER TABLE sales
  -- The due date before the first extension, which ends the period that approved_amount pays for.
  ADD original_due_date date,
  DROP CONSTRAINT sales_follow_up_kind_check,
  ADD CHECK (follow_up_kind IN ('RentAgain', 'AddItems', 'DamageCharge', 'Extension', 'Postponement'));

-- The due dates that the approval of an Extension moved, so that its cancellation can restore them.
CREATE TABLE due_date_moves (
  extension_id uuid REFERENCES sales,
  sale_id uuid REFERENCES sales ON DELETE CASCADE,
  old_due_date date,
  new_due_date date NOT NULL,
  PRIMARY KEY (extension_id, sale_id)
);
CREATE INDEX ON due_date_moves (sale_id);
