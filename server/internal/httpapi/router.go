// Package httpapi serves the JSON API of api/openapi.yaml. Handlers decode, call a service and respond.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns an engine with the API and the health checks. More routes may be added to it.
func NewRouter(deps *platform.Dependencies) (*gin.Engine, error) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	validateRequest, err := newRequestValidator(spec)
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(deps.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(logRequests(deps.Logger), recoverPanics)
	router.NoRoute(func(c *gin.Context) { writeProblem(c, problem.NotFound("route")) })

	router.GET("/healthz", func(c *gin.Context) { c.String(http.StatusOK, "ok\n") })
	router.HEAD("/healthz", func(c *gin.Context) { c.Status(http.StatusOK) })
	router.GET("/readyz", func(c *gin.Context) {
		if err := deps.Pool.Ping(c); err != nil {
			_ = c.Error(err)
			c.String(http.StatusServiceUnavailable, "database unavailable\n")
			return
		}
		c.String(http.StatusOK, "ok\n")
	})

	strictHandler := api.NewStrictHandlerWithOptions(newHandlers(deps), nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	operations := router.Group("", setAPIHeaders, limitBody, newAuthenticator(deps, spec), validateRequest)
	api.RegisterHandlersWithOptions(operations, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
	return router, nil
}

func setAPIHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
