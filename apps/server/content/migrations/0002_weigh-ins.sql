-- A time to come was written by a fast clock, and would beat every later edit. It counts as now.
UPDATE records
SET body = body || jsonb_build_object(
  'stamps', jsonb_build_object('*', present),
  'timed', jsonb_build_object(body #>> '{record,updatedAt}', present))
FROM to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS present
WHERE body #>> '{record,updatedAt}' > present COLLATE "C";

-- Each profile version that was a weigh-in gains a record of its own, which phones then pull.
WITH added AS (
  INSERT INTO records (user_id, kind, key, seq, body)
  SELECT user_id, 'weighIn', key,
    users.seq + row_number() OVER (PARTITION BY user_id ORDER BY key),
    body || jsonb_build_object('kind', 'weighIn', 'record', jsonb_build_object(
      'id', 'weight-' || key,
      'date', key,
      'weightKg', body #> '{record,weightKg}',
      'updatedAt', body #> '{record,updatedAt}'))
  FROM records JOIN users ON users.id = user_id
  WHERE kind = 'profile' AND body #> '{record,weighed}' = 'true'
  RETURNING user_id, seq
)
UPDATE users
SET seq = head.seq, epoch = current_epoch(),
  seq_by_epoch = seq_by_epoch || jsonb_build_object(current_epoch(), head.seq)
FROM (SELECT user_id, max(seq) AS seq FROM added GROUP BY user_id) AS head
WHERE id = head.user_id;
