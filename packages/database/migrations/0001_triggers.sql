INSERT INTO catalog_version DEFAULT VALUES;
--> statement-breakpoint
CREATE FUNCTION replace_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_version SET value = gen_random_uuid();
  RETURN NULL;
END $$;
--> statement-breakpoint
-- BEFORE, so that a writer locks catalog_version ahead of any catalog row and two writers cannot deadlock.
CREATE TRIGGER complexes_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON complexes
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version();
--> statement-breakpoint
CREATE TRIGGER units_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON units
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version();
--> statement-breakpoint
CREATE FUNCTION update_remark_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE inspections
  SET remark_count = (SELECT count(*) FROM remarks WHERE inspection_id = inspections.id AND NOT deleted)
  WHERE id = ANY (ARRAY(SELECT DISTINCT inspection_id FROM changed_remarks));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER remarks_count_insert AFTER INSERT ON remarks REFERENCING NEW TABLE AS changed_remarks
  FOR EACH STATEMENT EXECUTE FUNCTION update_remark_counts();
--> statement-breakpoint
CREATE TRIGGER remarks_count_update AFTER UPDATE ON remarks REFERENCING NEW TABLE AS changed_remarks
  FOR EACH STATEMENT EXECUTE FUNCTION update_remark_counts();
--> statement-breakpoint
CREATE TRIGGER remarks_count_delete AFTER DELETE ON remarks REFERENCING OLD TABLE AS changed_remarks
  FOR EACH STATEMENT EXECUTE FUNCTION update_remark_counts();
--> statement-breakpoint
CREATE FUNCTION queue_photo_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_photos (id, remote_key) VALUES (OLD.id, OLD.remote_key) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER remark_photos_deletion AFTER DELETE ON remark_photos
  FOR EACH ROW WHEN (OLD.remote_key IS NOT NULL) EXECUTE FUNCTION queue_photo_deletion();
