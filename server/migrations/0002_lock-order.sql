-- Up Migration

-- The one lock order: organisation, acting user, booking, then resources by id. A null id takes no lock.
-- Gives the user's current organisation, or no row if the user is gone.
CREATE FUNCTION take_locks(org uuid, exclusive boolean, actor uuid, booking uuid, resource uuid)
RETURNS SETOF uuid LANGUAGE plpgsql AS $$
DECLARE
  held_resource uuid;
BEGIN
  IF exclusive THEN
    PERFORM pg_advisory_xact_lock(hashtextextended(org::text, 0));
  ELSE
    PERFORM pg_advisory_xact_lock_shared(hashtextextended(org::text, 0));
  END IF;
  RETURN QUERY SELECT org_id FROM profiles WHERE id = actor FOR NO KEY UPDATE;
  IF booking IS NOT NULL THEN
    SELECT resource_id INTO held_resource FROM bookings WHERE id = booking AND org_id = org FOR NO KEY UPDATE;
  END IF;
  PERFORM FROM resources WHERE id IN (resource, held_resource) AND org_id = org ORDER BY id FOR NO KEY UPDATE;
END $$;
