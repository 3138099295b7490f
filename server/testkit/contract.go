package testkit

import (
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// requireResponseMatchesContract ignores a route that openapi.yaml lacks, such as a web page.
func requireResponseMatchesContract(t testing.TB, response *http.Response, body []byte) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(response.Request)
	if err != nil {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(body)), route.Operation.OperationID)
}
