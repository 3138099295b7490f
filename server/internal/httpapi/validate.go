package httpapi

import (
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
)

// newRequestValidator checks a request against spec. A chunk is left unread, because the upload
// service authenticates it as it arrives.
func newRequestValidator(spec *openapi3.T) (gin.HandlerFunc, error) {
	specRouter, err := gorillamux.NewRouter(spec)
	if err != nil {
		return nil, fmt.Errorf("route openapi.yaml: %w", err)
	}
	options := &ginmiddleware.Options{
		Options: openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// Decoding checks base64 anyway, and the validator's regular expression is slow on a long text.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("byte", openapi3.NewCallbackValidator(func(string) error { return nil })),
			},
		},
	}
	return func(c *gin.Context) {
		if c.FullPath() == uploadRoute {
			return
		}
		if err := ginmiddleware.ValidateRequestFromContext(c, specRouter, options); err != nil {
			writeInvalidRequest(c, err)
		}
	}, nil
}
