CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  locale text NOT NULL CHECK (locale IN ('ar', 'en')),
  disclaimer_accepted_at timestamptz,
  ai_consent_version text,
  ai_consent_at timestamptz,
  ai_consent_revoked_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- "epoch.number": this account's place in sign_ups.
  origin text NOT NULL,
  -- The last write's number and epoch, and the highest number reached in each epoch.
  seq integer NOT NULL DEFAULT 0,
  epoch text NOT NULL DEFAULT '0',
  seq_by_epoch jsonb NOT NULL DEFAULT '{"0": 0}'
);

-- Tells a deleted account from one that a restore lost, and keeps nothing of either.
CREATE TABLE sign_ups (
  epoch text PRIMARY KEY,
  total integer NOT NULL
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  key text COLLATE "C" NOT NULL,
  seq integer NOT NULL,
  -- The change as the API carries it: {kind, record, deleted?}.
  body jsonb NOT NULL,
  PRIMARY KEY (user_id, kind, key)
);
CREATE INDEX records_by_seq ON records (user_id, seq);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The newest refresh token that has been used. Older ones are refused.
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE push_tokens (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, token)
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  locale text NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE allowances (
  -- An e-mail address, a user id or a network address.
  subject text NOT NULL,
  name text NOT NULL,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, name)
);

CREATE TABLE trial_secret (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  secret text NOT NULL
);

-- Changes with any restore: copied files and replicas run under another start
-- time, and a dump is loaded into another file. A plain restart changes it too,
-- at no cost, since users.seq_by_epoch still vouches for earlier cursors.
CREATE FUNCTION current_epoch() RETURNS text LANGUAGE sql STABLE AS $$
  SELECT concat(
    to_hex((extract(epoch FROM pg_postmaster_start_time()) * 1000)::bigint),
    to_hex(pg_relation_filenode('records')::bigint)
  )
$$;
