-- ListLovedOnes returns every loved one of a user, or only the one with loved_one_id.
-- name: ListLovedOnes :many
SELECT
    sqlc.embed(loved_ones),
    (SELECT coalesce(sum(memory_count), 0) FROM memory_counts
        WHERE loved_one_id = loved_ones.id AND status IN ('scheduled', 'delivering'))::integer AS scheduled_count,
    (details_confirmed_at <= @stale_before::timestamptz AND EXISTS (
        SELECT FROM memories
        WHERE loved_one_id = loved_ones.id AND status = 'scheduled' AND deliver_at <= @due_before::timestamptz
    ))::boolean AS needs_details_check
FROM loved_ones
WHERE loved_ones.user_id = @user_id AND deleted_at IS NULL
    AND (sqlc.narg(loved_one_id)::uuid IS NULL OR loved_ones.id = sqlc.narg(loved_one_id))
ORDER BY lower(name), loved_ones.id;

-- name: FindLovedOneByID :one
SELECT * FROM loved_ones WHERE id = @id;

-- name: CountLovedOnes :one
SELECT count(*) FROM loved_ones WHERE user_id = @user_id AND deleted_at IS NULL;

-- name: UpsertLovedOne :execrows
INSERT INTO loved_ones (
    id, user_id, name, relationship, email, mobile_e164, birthday_month, birthday_day, birthday_year,
    no_direct_contact, details_confirmed_at, created_at
) VALUES (
    @id, @user_id, @name, @relationship, @email, @mobile_e164, @birthday_month, @birthday_day, @birthday_year,
    @no_direct_contact, @now, @now
)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    relationship = excluded.relationship,
    email = excluded.email,
    mobile_e164 = excluded.mobile_e164,
    birthday_month = excluded.birthday_month,
    birthday_day = excluded.birthday_day,
    birthday_year = excluded.birthday_year,
    no_direct_contact = excluded.no_direct_contact,
    details_confirmed_at = excluded.details_confirmed_at
WHERE loved_ones.user_id = excluded.user_id;

-- name: ConfirmLovedOneDetails :exec
UPDATE loved_ones SET details_confirmed_at = @now WHERE id = @id AND user_id = @user_id;

-- name: HasPendingMemories :one
SELECT EXISTS (SELECT FROM memories WHERE loved_one_id = @loved_one_id AND status IN ('scheduled', 'delivering'));

-- EraseLovedOne keeps the name only if a memory still shows it.
-- name: EraseLovedOne :exec
UPDATE loved_ones SET
    name = CASE WHEN EXISTS (SELECT FROM memories WHERE loved_one_id = loved_ones.id) THEN name ELSE '' END,
    relationship = NULL, email = NULL, mobile_e164 = NULL,
    birthday_month = NULL, birthday_day = NULL, birthday_year = NULL,
    deleted_at = @now::timestamptz
WHERE loved_ones.id = @id;

-- name: ListTrustedContacts :many
SELECT * FROM trusted_contacts WHERE loved_one_id = ANY(@loved_one_ids::uuid[]) ORDER BY position;

-- A contact whose addresses change has not been introduced at the new ones.
-- name: UpsertTrustedContact :execrows
INSERT INTO trusted_contacts (id, loved_one_id, position, is_sender, name, email, mobile_e164)
VALUES (@id, @loved_one_id, @position, @is_sender, @name, @email, @mobile_e164)
ON CONFLICT (id) DO UPDATE SET
    position = excluded.position,
    is_sender = excluded.is_sender,
    name = excluded.name,
    email = excluded.email,
    mobile_e164 = excluded.mobile_e164,
    introduced_at = CASE
        WHEN (trusted_contacts.email, trusted_contacts.mobile_e164) IS NOT DISTINCT FROM (excluded.email, excluded.mobile_e164)
        THEN trusted_contacts.introduced_at
    END
WHERE trusted_contacts.loved_one_id = excluded.loved_one_id;

-- name: DeleteOtherTrustedContacts :exec
DELETE FROM trusted_contacts WHERE loved_one_id = @loved_one_id AND id <> ALL(@kept_ids::uuid[]);

-- name: FindTrustedContact :one
SELECT * FROM trusted_contacts WHERE id = @id AND loved_one_id = @loved_one_id;

-- name: MarkTrustedContactIntroduced :exec
UPDATE trusted_contacts SET introduced_at = @now::timestamptz WHERE id = @id;

-- name: ClaimDetailsReminders :many
WITH due AS (
    SELECT loved_ones.id, users.email AS sender_email
    FROM loved_ones JOIN users ON users.id = loved_ones.user_id
    WHERE users.deleted_at IS NULL
        AND greatest(details_confirmed_at, details_reminded_at) <= @stale_before::timestamptz
        AND EXISTS (
            SELECT FROM memories
            WHERE loved_one_id = loved_ones.id AND status = 'scheduled'
                AND deliver_at > @now::timestamptz AND deliver_at <= @due_before::timestamptz
        )
    LIMIT @batch_size::integer
    FOR NO KEY UPDATE OF loved_ones SKIP LOCKED
)
UPDATE loved_ones SET details_reminded_at = @now::timestamptz
FROM due WHERE loved_ones.id = due.id
RETURNING loved_ones.name, loved_ones.no_direct_contact, due.sender_email::text AS sender_email;
