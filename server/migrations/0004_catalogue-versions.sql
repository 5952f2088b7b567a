-- Up Migration

-- An edit names the version that it was based on, so that it cannot overwrite another manager's unseen.
ALTER TABLE capabilities ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE resources ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE availability_rules ADD COLUMN version integer NOT NULL DEFAULT 1;
