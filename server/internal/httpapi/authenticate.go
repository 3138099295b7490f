package httpapi

import (
	"context"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

const userIDKey = "userID"

// newAuthenticator refuses every request.
func newAuthenticator(_ *platform.Dependencies, _ *openapi3.T) gin.HandlerFunc {
	return func(c *gin.Context) {
		writeProblem(c, problem.New(api.ProblemCodeUnauthenticated, "no valid access token"))
	}
}

// getUserID returns the id of the authenticated user.
func getUserID(ctx context.Context) uuid.UUID {
	return ctx.Value(userIDKey).(uuid.UUID)
}
