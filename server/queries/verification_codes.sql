-- name: SaveVerificationCode :exec
INSERT INTO verification_codes (email, purpose, user_id, code_hash, expires_at)
VALUES (@email, @purpose, @user_id, @code_hash, @expires_at)
ON CONFLICT (email, purpose) DO UPDATE SET
    user_id = excluded.user_id,
    code_hash = excluded.code_hash,
    attempt_count = 0,
    expires_at = excluded.expires_at;

-- name: CountVerificationAttempt :one
UPDATE verification_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND purpose = @purpose AND expires_at > @now
    AND user_id IS NOT DISTINCT FROM sqlc.narg(user_id)::uuid
RETURNING code_hash, attempt_count;

-- name: DeleteVerificationCode :execrows
DELETE FROM verification_codes WHERE email = @email AND purpose = @purpose AND code_hash = @code_hash;

-- DeleteVerificationCodesOfUser skips a code that is being redeemed. That transaction waits for the
-- user's lock, which the caller holds, so waiting for it would deadlock.
-- name: DeleteVerificationCodesOfUser :exec
DELETE FROM verification_codes WHERE (email, purpose) IN (
    SELECT code.email, code.purpose FROM verification_codes AS code
    WHERE code.email = @email OR code.user_id = @user_id::uuid
    FOR UPDATE SKIP LOCKED
);

-- name: DeleteExpiredVerificationCodes :exec
DELETE FROM verification_codes WHERE expires_at <= @now;
