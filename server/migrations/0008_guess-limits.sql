-- Up Migration

-- Digests of the devices and network addresses from which an account's owner has got in.
CREATE TABLE familiar_origins (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  digest bytea NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, digest)
);

-- Adds `cost` to every count, or to none if one has reached its limit: then it gives that one's place.
CREATE FUNCTION count_attempt(keys bytea[], limits integer[], resets timestamptz[], at timestamptz, cost integer)
RETURNS TABLE (place integer, blocked_until timestamptz) LANGUAGE plpgsql AS $$
BEGIN
  -- Locks every row, also one that it leaves as it is.
  INSERT INTO attempts AS a (key, count, resets_at)
  SELECT key, 0, reset FROM unnest(keys, resets) AS asked (key, reset) ORDER BY key
  ON CONFLICT (key) DO UPDATE SET count = 0, resets_at = excluded.resets_at WHERE a.resets_at <= at;

  RETURN QUERY
    SELECT asked.place::integer, a.resets_at::timestamptz
      FROM unnest(keys, limits) WITH ORDINALITY AS asked (key, most, place) JOIN attempts a USING (key)
     WHERE a.count >= asked.most ORDER BY asked.place LIMIT 1;
  IF NOT FOUND AND cost > 0 THEN UPDATE attempts SET count = count + cost WHERE key = ANY (keys); END IF;
END $$;
