package httpapi

import (
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/sms"
)

// RegisterSMSReports adds the route that Kannel reports to. The signed token is its only credential,
// and the method is GET because Kannel knows no other.
func RegisterSMSReports(router gin.IRouter, deps *platform.Dependencies) {
	router.GET(delivery.SMSReportPath+"/:attempt/:token", setAPIHeaders, func(c *gin.Context) {
		attempt, err := strconv.Atoi(c.Param("attempt"))
		if err != nil {
			writeProblem(c, problem.NotFound("report address"))
			return
		}
		report := sms.ParseReport(c.Request.URL.Query())
		if err := delivery.New(deps).RecordSMSReport(c, c.Param("token"), attempt, report); err != nil {
			writeProblem(c, err)
			return
		}
		c.Status(http.StatusOK)
	})
}
