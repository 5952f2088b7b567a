-- Up Migration

-- Keeps "Mark all read" and the unread count quick however many notifications there are, and costs a booking nothing.
CREATE TABLE inboxes (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- Notifications up to this position are read, whatever their own `read` says.
  read_through bigint NOT NULL,
  -- Of those up to this position, `unread` are unread. Later ones are counted when asked for.
  counted_through bigint NOT NULL,
  unread integer NOT NULL,
  CHECK (read_through <= counted_through)
);
CREATE INDEX inboxes_by_organisation ON inboxes (org_id);

INSERT INTO inboxes
  SELECT user_id, org_id, 0, max(position), count(*) FILTER (WHERE NOT read)
    FROM notifications JOIN profiles p ON p.id = user_id WHERE org_id IS NOT NULL GROUP BY user_id, org_id;

DROP INDEX notifications_by_user, notifications_unread;
CREATE INDEX notifications_by_user ON notifications (user_id, position);

DROP TABLE socket_io_attachments;
