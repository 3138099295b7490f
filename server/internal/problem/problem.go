// Package problem defines the errors that a client may see, each with a stable code.
package problem

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
)

// Error is an expected failure. Any other error reaches the client as "internal", without its text.
type Error struct {
	Code api.ProblemCode
	// Detail is for developers. It must hold no address, token or content.
	Detail        string
	Fields        []api.FieldError
	Offset        *int64
	CreditKind    *api.CreditKind
	RetryAfterSec *int
}

// New returns an Error with a formatted detail.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NotFound reports that resource does not exist, or belongs to another account.
func NotFound(resource string) *Error {
	return New(api.ProblemCodeNotFound, "%s not found", resource)
}

// MapNoRows turns pgx.ErrNoRows into NotFound(resource) and returns any other err unchanged.
func MapNoRows(err error, resource string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NotFound(resource)
	}
	return err
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ProblemCode) bool {
	problem, ok := errors.AsType[*Error](err)
	return ok && problem.Code == code
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Detail) }

// HTTPStatus returns the response status for the error's code.
func (e *Error) HTTPStatus() int {
	switch e.Code {
	case api.ProblemCodeInvalidRequest:
		return http.StatusBadRequest
	case api.ProblemCodeUnauthenticated, api.ProblemCodeCredentialsWrong:
		return http.StatusUnauthorized
	case api.ProblemCodeCreditRequired:
		return http.StatusPaymentRequired
	case api.ProblemCodeNotFound:
		return http.StatusNotFound
	case api.ProblemCodeBodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ProblemCodeRateLimited, api.ProblemCodeTooManyAttempts:
		return http.StatusTooManyRequests
	case api.ProblemCodeInternal:
		return http.StatusInternalServerError
	case api.ProblemCodeValidationFailed, api.ProblemCodeCodeWrong, api.ProblemCodeCodeExpired,
		api.ProblemCodeDateTooSoon, api.ProblemCodeDateTooFar, api.ProblemCodeReceiptInvalid,
		api.ProblemCodeTooManyPhotos, api.ProblemCodeTooManyVideos, api.ProblemCodeVoiceTooLong,
		api.ProblemCodeMediaTooLarge, api.ProblemCodeChunkInvalid:
		return http.StatusUnprocessableEntity
	default:
		// Every other code names a conflict with stored state.
		return http.StatusConflict
	}
}
