package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
)

// Client calls a server over HTTP. It does not follow redirects.
type Client struct {
	T           testing.TB
	BaseURL     string
	AccessToken string
	// checksContract compares each API response with openapi.yaml.
	checksContract bool
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Get requests path.
func (c *Client) Get(path string) *Response { return c.Call(http.MethodGet, path, nil) }

// Post sends body to path as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Call(http.MethodPost, path, body) }

// Put sends body to path as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Call(http.MethodPut, path, body) }

// Patch sends body to path as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Call(http.MethodPatch, path, body) }

// Delete deletes path.
func (c *Client) Delete(path string) *Response { return c.Call(http.MethodDelete, path, nil) }

// Call sends body as JSON, or no body when it is nil.
func (c *Client) Call(method, path string, body any) *Response {
	c.T.Helper()
	if body == nil {
		return c.Send(method, c.BaseURL+path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.T, err)
	return c.Send(method, c.BaseURL+path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// Send sends body unchanged to an absolute url.
func (c *Client) Send(method, url string, header http.Header, body []byte) *Response {
	c.T.Helper()
	request, err := http.NewRequestWithContext(c.T.Context(), method, url, bytes.NewReader(body))
	require.NoError(c.T, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	response, err := httpClient.Do(request)
	require.NoError(c.T, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.T, err)
	if c.checksContract {
		requireResponseMatchesContract(c.T, response, responseBody)
	}
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.T}
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%.2000s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem document with the expected code.
func (r *Response) RequireProblem(expected api.ProblemCode) api.Problem {
	r.t.Helper()
	var document api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &document), "status %d: %.2000s", r.Status, r.Body)
	require.Equal(r.t, expected, document.Code, "status %d: %.2000s", r.Status, r.Body)
	return document
}

// RequireFieldError fails the test unless the response refuses field with the expected code.
func (r *Response) RequireFieldError(field string, expected api.FieldErrorCode) {
	r.t.Helper()
	document := r.RequireProblem(api.ProblemCodeValidationFailed)
	require.NotNil(r.t, document.Errors)
	require.Contains(r.t, *document.Errors, api.FieldError{Field: field, Code: expected})
}

// Decode returns the JSON body of a 200 response.
func Decode[Value any](response *Response) Value {
	response.t.Helper()
	var value Value
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &value))
	return value
}
