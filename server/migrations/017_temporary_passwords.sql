-- The expiry of the account's latest temporary password. It is kept when the user replaces that password.
ALTER TABLE users ADD COLUMN temporary_password_expires_at timestamptz;

-- Their age is unknown, so existing temporary passwords get the full lifetime.
UPDATE users SET temporary_password_expires_at = now() + interval '7 days' WHERE must_change_password;
