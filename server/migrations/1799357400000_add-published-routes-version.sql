-- Up Migration

-- One row, whose version changes with any published route. Servers validate their cached route lists against it.
CREATE TABLE published_routes_version (version integer NOT NULL);
INSERT INTO published_routes_version VALUES (0);

CREATE FUNCTION increment_published_routes_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'published' IN (OLD.status, NEW.status) THEN
    UPDATE published_routes_version SET version = version + 1;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER increment_published_routes_version AFTER INSERT OR UPDATE OR DELETE ON routes
FOR EACH ROW EXECUTE FUNCTION increment_published_routes_version();
