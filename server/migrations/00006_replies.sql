-- +goose Up
CREATE TABLE replies (
    id uuid PRIMARY KEY,
    memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
    from_role link_role NOT NULL,
    from_name text NOT NULL,
    reaction text,
    note text,
    created_at timestamptz NOT NULL,
    CONSTRAINT replies_one_per_role UNIQUE (memory_id, from_role),
    CONSTRAINT replies_not_empty CHECK (reaction IS NOT NULL OR note IS NOT NULL)
);
