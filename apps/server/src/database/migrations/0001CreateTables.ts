import { sql, type Migration } from 'kysely';

/** Every column whose name ends in `_at` holds Unix milliseconds, as in the API. */
export const createTables: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        created_at bigint NOT NULL
      );

      CREATE TABLE sessions (
        token_hash bytea PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at bigint NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE verification_codes (
        email text NOT NULL,
        purpose text NOT NULL CHECK (purpose IN ('signUp', 'passwordReset')),
        code_hash text NOT NULL,
        attempt_count integer NOT NULL,
        expires_at bigint NOT NULL,
        PRIMARY KEY (email, purpose)
      );

      CREATE TABLE rate_limits (
        name text NOT NULL,
        subject_hash bytea NOT NULL,
        request_count integer NOT NULL,
        expires_at bigint NOT NULL,
        PRIMARY KEY (name, subject_hash)
      );

      CREATE TABLE vehicles (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        make text,
        model text,
        year integer,
        created_at bigint NOT NULL,
        updated_at bigint NOT NULL
      );
      CREATE INDEX ON vehicles (owner_id);

      CREATE TABLE drives (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
        name text NOT NULL,
        started_at bigint NOT NULL,
        ended_at bigint NOT NULL,
        state text NOT NULL CHECK (state IN ('complete', 'interrupted')),
        gps_enabled boolean NOT NULL,
        sample_count integer NOT NULL,
        summary json NOT NULL,
        overview json,
        is_upload_complete boolean NOT NULL GENERATED ALWAYS AS (overview IS NOT NULL) STORED,
        updated_at bigint NOT NULL
      );
      CREATE INDEX ON drives (owner_id, started_at, id);
      CREATE INDEX ON drives (vehicle_id, started_at, id);

      CREATE TABLE drive_samples (
        drive_id uuid NOT NULL REFERENCES drives ON DELETE CASCADE,
        chunk_index integer NOT NULL,
        sample_count integer NOT NULL,
        gzipped_chunk bytea NOT NULL,
        PRIMARY KEY (drive_id, chunk_index)
      );
      -- Stops PostgreSQL from trying to compress it again.
      ALTER TABLE drive_samples ALTER gzipped_chunk SET STORAGE EXTERNAL;

      CREATE TABLE alert_events (
        drive_id uuid NOT NULL REFERENCES drives ON DELETE CASCADE,
        id uuid NOT NULL,
        channel text NOT NULL,
        value double precision NOT NULL,
        threshold double precision NOT NULL,
        at bigint NOT NULL,
        elapsed_ms integer NOT NULL,
        PRIMARY KEY (drive_id, id)
      );

      CREATE TABLE tombstones (
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        table_name text NOT NULL CHECK (table_name IN ('vehicles', 'drives')),
        id uuid NOT NULL,
        PRIMARY KEY (owner_id, table_name, id)
      );

      CREATE TABLE access_grants (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        grantee_email text NOT NULL,
        grantee_id uuid REFERENCES users ON DELETE CASCADE,
        status text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
        include_route boolean NOT NULL,
        created_at bigint NOT NULL,
        UNIQUE (vehicle_id, grantee_email)
      );
      CREATE INDEX ON access_grants (grantee_email);
      CREATE INDEX ON access_grants (grantee_id);

      CREATE TABLE share_links (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        drive_id uuid NOT NULL REFERENCES drives ON DELETE CASCADE,
        token_hash bytea NOT NULL UNIQUE,
        include_route boolean NOT NULL,
        created_at bigint NOT NULL,
        expires_at bigint,
        revoked boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON share_links (drive_id);
    `.execute(database);
  },
};
