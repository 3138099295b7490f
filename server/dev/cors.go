package main

import (
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowLoopbackOrigins lets the browser preview, which has another port, call handler.
func allowLoopbackOrigins(handler http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		MaxAge:          time.Hour,
	}))
	router.Any("/*path", gin.WrapH(handler))
	return router
}

func isLoopbackOrigin(origin string) bool {
	// A form on a page without a referrer posts with the origin "null".
	if origin == "null" {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
}
