-- A code is now worked out from a seed, so that a live one can be sent again.
DELETE FROM sign_in_codes;
ALTER TABLE sign_in_codes
  DROP COLUMN code_hash,
  ADD COLUMN seed uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN digits integer NOT NULL;

ALTER TABLE sessions
  ADD COLUMN device text,
  -- Null for a sign-in that the first release made.
  ADD COLUMN created_at timestamptz;

ALTER TABLE users
  -- Each revocation ends a turn. A grant holds only in the turn that it was given in.
  ADD COLUMN ai_consent_turn uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  -- A keyed hash of the network of the last sign-in.
  ADD COLUMN sign_in_network text;

-- The order of an export, which is read a page at a time.
CREATE INDEX records_by_day ON records
  (user_id, kind, (coalesce(body #>> '{record,date}', '') COLLATE "C"), seq)
  WHERE NOT body ? 'deleted';

-- What a restore must not undo. Restoring an earlier dump leaves these two in place.
CREATE TABLE IF NOT EXISTS withdrawals (
  mark text PRIMARY KEY,
  kind text NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE
);

-- Names an account, or one of its sign-ins or consent turns, to those who already hold its ids.
CREATE OR REPLACE FUNCTION mark_of(user_id uuid, part uuid) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT left(encode(sha256(uuid_send(user_id) || uuid_send(part)), 'hex'), 32)
$$;
