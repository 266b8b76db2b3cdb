-- The triggers wait for the commit, so the version's row is the last lock that a writer takes.
CREATE FUNCTION renew_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('app.catalogue_renewed', true) = 'yes' THEN RETURN NULL; END IF;
  IF TG_TABLE_NAME = 'routines' THEN
    IF coalesce(NEW.owner_id, OLD.owner_id) IS NOT NULL THEN RETURN NULL; END IF;
  ELSIF TG_TABLE_NAME = 'routine_items' THEN
    IF NOT EXISTS (
      SELECT FROM routines WHERE id = coalesce(NEW.routine_id, OLD.routine_id) AND owner_id IS NULL
    ) THEN RETURN NULL; END IF;
  END IF;
  UPDATE installation SET catalogue_version = gen_random_uuid();
  PERFORM set_config('app.catalogue_renewed', 'yes', true);
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE CONSTRAINT TRIGGER renew_catalogue_version AFTER INSERT OR UPDATE OR DELETE ON exercises
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_catalogue_version();--> statement-breakpoint
CREATE CONSTRAINT TRIGGER renew_catalogue_version AFTER INSERT OR UPDATE OR DELETE ON routines
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_catalogue_version();--> statement-breakpoint
CREATE CONSTRAINT TRIGGER renew_catalogue_version AFTER INSERT OR UPDATE OR DELETE ON routine_items
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_catalogue_version();--> statement-breakpoint

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION count_likes();--> statement-breakpoint

-- Hidden comments are not counted. NEW is null for a delete, and OLD for an insert.
CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE change integer := (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer;
BEGIN
  UPDATE posts SET comment_count = comment_count + change
    WHERE id = coalesce(NEW.post_id, OLD.post_id) AND change <> 0;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_comments AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION count_comments();
