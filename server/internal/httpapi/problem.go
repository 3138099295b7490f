package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
)

// writeProblem ends the request with err as an RFC 9457 problem document.
func writeProblem(c *gin.Context, err error) {
	known := classifyError(err)
	if known.Code == api.ProblemCodeInternal {
		_ = c.Error(err)
	}
	status := known.HTTPStatus()
	document := api.Problem{
		Title:         http.StatusText(status),
		Status:        status,
		Code:          known.Code,
		Detail:        &known.Detail,
		Offset:        known.Offset,
		CreditKind:    known.CreditKind,
		RetryAfterSec: known.RetryAfterSec,
	}
	if len(known.Fields) > 0 {
		document.Errors = &known.Fields
	}
	if known.RetryAfterSec != nil {
		c.Header("Retry-After", strconv.Itoa(*known.RetryAfterSec))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, document)
}

func writeInvalidRequest(c *gin.Context, err error) {
	writeProblem(c, problem.New(api.ProblemCodeInvalidRequest, "%s", err))
}

func classifyError(err error) *problem.Error {
	const characterNotInRepertoire = "22021"
	if known, ok := errors.AsType[*problem.Error](err); ok {
		return known
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(api.ProblemCodeBodyTooLarge, "the body exceeds %d bytes", sizeError.Limit)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == characterNotInRepertoire {
		return problem.New(api.ProblemCodeValidationFailed, "a text field contains NUL")
	}
	return problem.New(api.ProblemCodeInternal, "internal error")
}
