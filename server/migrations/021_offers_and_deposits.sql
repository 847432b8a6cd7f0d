ALTER TABLE sales
  ADD offered_amount money_amount CHECK (offered_amount > 0),
  -- { offeredAmount, quoteTotal }. It outlives offered_amount when a change of lines clears that.
  ADD last_offer jsonb,
  ADD deposit_amount money_amount CHECK (deposit_amount > 0),
  ADD deposit_returned_date date,
  ADD CONSTRAINT returned_deposit_has_amount CHECK (deposit_returned_date IS NULL OR deposit_amount IS NOT NULL);

ALTER TABLE quote_files ADD agreed_amount money_amount;
