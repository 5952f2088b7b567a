-- Up Migration

-- Whether a booking counts against the cap, blocks a deletion and is cancelled with its resource or member.
CREATE FUNCTION future_and_active(booking bookings, at timestamptz) RETURNS boolean LANGUAGE sql IMMUTABLE
AS $$ SELECT booking.status = 'active' AND booking.starts_at > at $$;

CREATE TABLE closures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- Null closes every resource, later ones included.
  resource_ids uuid[] CHECK (cardinality(resource_ids) > 0),
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 200),
  valid_from date NOT NULL,
  valid_to date CHECK (valid_to >= valid_from),
  weekdays integer[] CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'),
  day_start time,
  day_end time CHECK (day_end > day_start),
  version integer NOT NULL DEFAULT 1
);
CREATE INDEX closures_by_organisation ON closures (org_id, valid_from, id);

ALTER TABLE bookings
  ADD COLUMN asked_for_any boolean NOT NULL DEFAULT false,
  ADD COLUMN cancelled_as member_role,
  ADD COLUMN cancel_reason text CHECK (char_length(cancel_reason) <= 200);

-- With both accounts deleted, a notification that is left went to a manager, so the consumer cancelled.
UPDATE bookings b SET cancelled_as = CASE
    WHEN cancelled_by = consumer_id THEN 'consumer'
    WHEN cancelled_by IS NULL AND consumer_id IS NULL
         AND EXISTS (SELECT FROM notifications WHERE booking_id = b.id AND kind = 'cancelled') THEN 'consumer'
    ELSE 'manager' END::member_role
 WHERE status = 'cancelled';
ALTER TABLE bookings ADD CHECK ((status = 'cancelled') = (cancelled_as IS NOT NULL));

-- A row is written in the transaction of the write that carried the key, or else to stop that write.
CREATE TABLE write_keys (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  landed boolean NOT NULL DEFAULT true,
  -- For a create: what was asked, and the record that it made.
  request text,
  record_id uuid,
  -- Null for a create, whose key is kept as long as the account.
  swept_after timestamptz,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX write_keys_to_sweep ON write_keys (swept_after) WHERE swept_after IS NOT NULL;
INSERT INTO write_keys (user_id, key, request, record_id)
  SELECT consumer_id, idempotency_key, requested_slot, id FROM bookings
   WHERE consumer_id IS NOT NULL AND idempotency_key IS NOT NULL;
ALTER TABLE bookings DROP COLUMN idempotency_key, DROP COLUMN requested_slot;

-- Renewed by whoever takes the organisation's exclusive lock. While it stays, so do its rules and members.
ALTER TABLE organisations ADD COLUMN stamp uuid NOT NULL DEFAULT gen_random_uuid();

DROP FUNCTION take_locks;

-- The one lock order: organisation, users by id, booking, then resources by id. A null id takes no lock.
-- Gives the acting user's organisation and role as they are now, or no row if that user is gone.
CREATE FUNCTION take_locks(
  org uuid, exclusive boolean, actor uuid, consumer uuid, booking uuid, resource uuid, every_resource boolean
) RETURNS TABLE (actor_org uuid, actor_role member_role) LANGUAGE plpgsql AS $$
DECLARE
  held_resource uuid;
BEGIN
  IF exclusive THEN
    PERFORM pg_advisory_xact_lock(hashtextextended(org::text, 0));
    UPDATE organisations SET stamp = DEFAULT WHERE id = org;
  ELSE
    PERFORM pg_advisory_xact_lock_shared(hashtextextended(org::text, 0));
  END IF;

  IF consumer < actor THEN PERFORM FROM profiles WHERE id = consumer AND org_id = org FOR NO KEY UPDATE; END IF;
  RETURN QUERY SELECT org_id, role FROM profiles WHERE id = actor FOR NO KEY UPDATE;
  IF consumer > actor THEN PERFORM FROM profiles WHERE id = consumer AND org_id = org FOR NO KEY UPDATE; END IF;

  IF booking IS NOT NULL THEN
    SELECT resource_id INTO held_resource FROM bookings WHERE id = booking AND org_id = org FOR NO KEY UPDATE;
  END IF;
  IF every_resource THEN
    PERFORM FROM resources WHERE org_id = org AND NOT archived ORDER BY id FOR NO KEY UPDATE;
  ELSIF coalesce(resource, held_resource) IS NOT NULL THEN
    PERFORM FROM resources WHERE id IN (resource, held_resource) AND org_id = org ORDER BY id FOR NO KEY UPDATE;
  END IF;
END $$;

-- For a booking that was decided beforehand. Takes its locks if they are free, and waits for none, so that
-- bookings of many organisations can share a statement. Then proves that the rules are still those of
-- `decided_on`, that the user is still a consumer here with room under the cap, and that the key is new.
CREATE FUNCTION may_still_book(
  org uuid, decided_on uuid, consumer uuid, resource uuid, write_key text, cap integer, at timestamptz
) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  IF NOT pg_try_advisory_xact_lock_shared(hashtextextended(org::text, 0)) THEN RETURN false; END IF;
  PERFORM FROM profiles p, resources r
    WHERE p.id = consumer AND p.org_id IS NOT DISTINCT FROM org AND p.role = 'consumer' AND r.id = resource
    FOR NO KEY UPDATE SKIP LOCKED;
  RETURN FOUND
    AND EXISTS (SELECT FROM organisations WHERE id = org AND stamp = decided_on)
    AND NOT EXISTS (SELECT FROM write_keys WHERE user_id = consumer AND key = write_key)
    AND (SELECT count(*) FROM bookings b WHERE consumer_id = consumer AND future_and_active(b, at)) < cap;
END $$;
