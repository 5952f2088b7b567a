-- Up Migration

-- Everyone who belongs or has belonged to an organisation. `profiles.org_id` says who still does.
CREATE TABLE memberships (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  last_role member_role NOT NULL,
  removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, org_id)
);
CREATE INDEX memberships_by_organisation ON memberships (org_id, removed);

INSERT INTO memberships (org_id, user_id, last_role) SELECT org_id, id, role FROM profiles WHERE org_id IS NOT NULL;

CREATE FUNCTION record_membership() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO memberships (org_id, user_id, last_role) VALUES (NEW.org_id, NEW.id, NEW.role)
    ON CONFLICT (user_id, org_id) DO UPDATE SET last_role = excluded.last_role;
  RETURN NULL;
END $$;
CREATE TRIGGER record_membership AFTER INSERT OR UPDATE OF org_id, role ON profiles
  FOR EACH ROW WHEN (NEW.org_id IS NOT NULL) EXECUTE FUNCTION record_membership();

-- A booking outlasts its consumer's membership, and still cannot name someone who never had one here.
ALTER TABLE bookings
  DROP CONSTRAINT bookings_org_id_consumer_id_fkey,
  ADD FOREIGN KEY (org_id, consumer_id) REFERENCES memberships (org_id, user_id) ON DELETE SET NULL (consumer_id);
ALTER TABLE profiles DROP CONSTRAINT profiles_org_id_id_key;

-- The server folds every name whose search name is empty when it starts.
ALTER TABLE profiles ADD COLUMN search_name text NOT NULL DEFAULT '';
UPDATE organisations SET search_name = '';

-- Holds all that a search compares, so that it need not visit the table.
CREATE INDEX profiles_by_name ON profiles (org_id, display_name, id) INCLUDE (role, search_name, email)
  WHERE org_id IS NOT NULL;
CREATE INDEX organisations_by_public_name ON organisations (search_name) WHERE is_public;
