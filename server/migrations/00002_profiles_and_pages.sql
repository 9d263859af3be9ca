-- +goose Up
CREATE TABLE driver_profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    headline text NOT NULL DEFAULT '',
    years_experience integer NOT NULL DEFAULT 0 CHECK (years_experience >= 0),
    vehicle_types text[] NOT NULL DEFAULT '{}',
    credentials text[] NOT NULL DEFAULT '{}',
    skills text[] NOT NULL DEFAULT '{}',
    languages text[] NOT NULL DEFAULT '{}',
    licence_classes text[] NOT NULL,
    licence_number text NOT NULL,
    licence_expiry date NOT NULL,
    licence_photo_id uuid REFERENCES media ON DELETE SET NULL,
    verification text NOT NULL CHECK (verification IN ('pending', 'verified', 'rejected')),
    public_slug text UNIQUE,
    updated_at timestamptz NOT NULL
);
CREATE INDEX driver_profiles_licence_photo_id_idx ON driver_profiles (licence_photo_id)
    WHERE licence_photo_id IS NOT NULL;

CREATE TABLE business_pages (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    category text NOT NULL
        CHECK (category IN ('fleet', 'logistics', 'ride_hailing', 'bus', 'school', 'repair', 'other')),
    description text NOT NULL DEFAULT '',
    logo_id uuid REFERENCES media ON DELETE SET NULL,
    city_id integer NOT NULL,
    website text NOT NULL DEFAULT '',
    verified_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX business_pages_owner_id_idx ON business_pages (owner_id);
CREATE INDEX business_pages_logo_id_idx ON business_pages (logo_id) WHERE logo_id IS NOT NULL;
