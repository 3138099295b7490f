package httpapi

import (
	"github.com/gin-gonic/gin"

	"yearpost.app/server/internal/events"
	"yearpost.app/server/internal/platform"
)

// RegisterEvents adds the WebSocket of live updates.
func RegisterEvents(router gin.IRouter, deps *platform.Dependencies, hub *events.Hub) {
	authenticate := func(c *gin.Context) { authenticateToken(c, deps, events.ReadAccessToken(c.Request)) }
	router.GET("/events", authenticate, func(c *gin.Context) {
		if err := hub.Serve(c.Writer, c.Request, getUserID(c)); err != nil {
			writeProblem(c, err)
		}
	})
}
