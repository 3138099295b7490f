package httpapi

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yearpost.app/server/internal/account"
	"yearpost.app/server/internal/platform"
)

const identityKey = "identity"

// newAuthenticator requires an access token on every route, except the operations that spec
// marks with an empty `security` list.
func newAuthenticator(deps *platform.Dependencies, spec *openapi3.T) gin.HandlerFunc {
	publicRoutes := findPublicRoutes(spec)
	return func(c *gin.Context) {
		if !publicRoutes[c.Request.Method+" "+c.FullPath()] {
			authenticateToken(c, deps, readBearerToken(c))
		}
	}
}

// authenticateToken stores the identity of token in c, or aborts the request with a problem.
func authenticateToken(c *gin.Context, deps *platform.Dependencies, token string) {
	identity, err := account.New(deps).Authenticate(c, token)
	if err != nil {
		c.Header("WWW-Authenticate", "Bearer")
		writeProblem(c, err)
		return
	}
	c.Set(identityKey, identity)
}

func findPublicRoutes(spec *openapi3.T) map[string]bool {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPattern.Replace(path)] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return routes
}

func readBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func getIdentity(ctx context.Context) account.Identity {
	return ctx.Value(identityKey).(account.Identity)
}

// getUserID returns the id of the authenticated user.
func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
