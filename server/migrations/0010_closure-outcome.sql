-- Up Migration

-- Kept so that a manager whose reply was lost still learns what the save did.
ALTER TABLE closures ADD COLUMN cancelled integer NOT NULL DEFAULT 0;
