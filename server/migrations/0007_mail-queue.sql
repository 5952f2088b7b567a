-- Up Migration

ALTER TABLE profiles
  ADD COLUMN action_emails boolean NOT NULL DEFAULT true,
  ADD COLUMN email_hint_seen boolean NOT NULL DEFAULT false;

-- A used link stays until it expires, so that its page can say that the job is done.
ALTER TABLE mailed_tokens ADD COLUMN used boolean NOT NULL DEFAULT false;

-- Its times are the database's, which all servers share.
CREATE TABLE mail_queue (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  subject text NOT NULL,
  body text NOT NULL,
  -- The link's token is made when the letter is sent, so that no backup holds it.
  link_purpose text CHECK (link_purpose IN ('verify', 'reset')),
  link_hours integer CHECK ((link_hours IS NULL) = (link_purpose IS NULL)),
  -- Lower ranks go first.
  rank integer NOT NULL,
  queued_at timestamptz NOT NULL DEFAULT now(),
  -- While a letter is being sent, its sender keeps moving this ahead. If the sender dies, it falls due again.
  due_at timestamptz NOT NULL DEFAULT now(),
  sending boolean NOT NULL DEFAULT false
);
CREATE INDEX mail_queue_in_order ON mail_queue (rank, due_at);
CREATE INDEX mail_queue_by_user ON mail_queue (user_id, position);
CREATE INDEX mail_queue_sending ON mail_queue (due_at) WHERE sending;

-- Leases the next due letter, unless all servers together are sending `most` already, and stores its link's token.
-- It waits for no row. One person's news goes in order, so that "booked" never follows "cancelled".
CREATE FUNCTION claim_letter(most integer, lease interval, token bytea, at timestamptz)
RETURNS TABLE (letter mail_queue, recipient text) LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('mail_queue', 0));
  IF (SELECT count(*) FROM mail_queue WHERE sending AND due_at > clock_timestamp()) >= most THEN RETURN; END IF;

  SELECT q.* INTO letter FROM mail_queue q JOIN profiles p ON p.id = q.user_id
   WHERE q.due_at <= now()
     AND (q.link_purpose IS NOT NULL OR NOT EXISTS (
       SELECT FROM mail_queue WHERE user_id = q.user_id AND position < q.position AND link_purpose IS NULL))
   ORDER BY q.rank, q.due_at LIMIT 1
     FOR KEY SHARE OF p SKIP LOCKED FOR UPDATE OF q SKIP LOCKED;
  IF NOT FOUND THEN RETURN; END IF;

  UPDATE mail_queue SET sending = true, due_at = clock_timestamp() + lease WHERE id = letter.id;
  IF letter.link_purpose IS NOT NULL THEN
    INSERT INTO mailed_tokens (token_hash, user_id, purpose, expires_at)
    VALUES (token, letter.user_id, letter.link_purpose, at + make_interval(hours => letter.link_hours));
  END IF;
  SELECT email INTO recipient FROM profiles WHERE id = letter.user_id;
  RETURN NEXT;
END $$;
