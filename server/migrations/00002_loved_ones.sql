-- +goose Up
CREATE TABLE loved_ones (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    relationship text,
    email text,
    mobile_e164 text,
    birthday_month integer,
    birthday_day integer,
    birthday_year integer,
    no_direct_contact boolean NOT NULL,
    details_confirmed_at timestamptz NOT NULL,
    details_reminded_at timestamptz,
    created_at timestamptz NOT NULL,
    -- A deleted loved one keeps only the name, which delivered memories still show.
    deleted_at timestamptz
);
CREATE INDEX loved_ones_by_user ON loved_ones (user_id);

CREATE TABLE trusted_contacts (
    id uuid PRIMARY KEY,
    loved_one_id uuid NOT NULL REFERENCES loved_ones ON DELETE CASCADE,
    position integer NOT NULL,
    -- With is_sender, name and email are read from the user.
    is_sender boolean NOT NULL,
    name text NOT NULL,
    email text,
    mobile_e164 text,
    introduced_at timestamptz
);
CREATE INDEX trusted_contacts_by_loved_one ON trusted_contacts (loved_one_id);
