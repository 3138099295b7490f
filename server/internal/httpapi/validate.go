package httpapi

import (
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
)

const (
	uploadRoute = "/memories/:memoryId/media/:mediaId"

	maxJSONBytes = 128 << 10
	// maxMemoryJSONBytes fits the largest encrypted body as base64, with its media declarations.
	maxMemoryJSONBytes = 3 << 20
)

// newRequestValidator limits the size of a JSON body and then checks the request against spec.
// A chunk is left unread: the upload service checks its size and authenticates it.
func newRequestValidator(spec *openapi3.T) (gin.HandlerFunc, error) {
	specRouter, err := gorillamux.NewRouter(spec)
	if err != nil {
		return nil, fmt.Errorf("route openapi.yaml: %w", err)
	}
	options := &ginmiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
	}
	return func(c *gin.Context) {
		if c.FullPath() == uploadRoute {
			return
		}
		limit := getBodyLimit(c.FullPath())
		if c.Request.ContentLength > limit {
			writeProblem(c, &http.MaxBytesError{Limit: limit})
			return
		}
		if c.Request.Body != http.NoBody {
			c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
		}
		if err := ginmiddleware.ValidateRequestFromContext(c, specRouter, options); err != nil {
			writeInvalidRequest(c, err)
		}
	}, nil
}

func getBodyLimit(route string) int64 {
	if route == "/memories" || route == "/memories/:memoryId" {
		return maxMemoryJSONBytes
	}
	return maxJSONBytes
}
