package sms_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/sms"
)

const password = "kannel-password"

// sendToGateway sends message to a stand-in that answers with status, or drops the connection when
// status is 0. It returns the query that the stand-in received.
func sendToGateway(t *testing.T, message sms.Message, status int) (url.Values, error) {
	t.Helper()
	queries := make(chan url.Values, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		queries <- request.URL.Query()
		if status == 0 {
			panic(http.ErrAbortHandler)
		}
		writer.WriteHeader(status)
	}))
	defer gateway.Close()
	sender, err := sms.NewKannelSender(sms.KannelConfig{URL: gateway.URL, Username: "yearpost", Password: password})
	require.NoError(t, err)
	_, err = sender.Send(t.Context(), message)
	return <-queries, err
}

func TestOnlyTextOutsideTheGSMAlphabetIsSentAsUCS2(t *testing.T) {
	for text, expected := range map[string]string{"Jürgen à Øre": "", "Zoë": "2", "😀": "2", "{}": "2"} {
		query, err := sendToGateway(t, sms.Message{To: "+491721234567", Text: text}, http.StatusAccepted)

		require.NoError(t, err)
		require.Equal(t, expected, query.Get("coding"), text)
	}
}

func TestReportsAreRequestedForAReportURL(t *testing.T) {
	query, err := sendToGateway(t, sms.Message{ReportURL: "https://yearpost.example/report"}, http.StatusAccepted)

	require.NoError(t, err)
	require.Equal(t, "27", query.Get("dlr-mask"))
	require.Equal(t, "https://yearpost.example/report?type=%d&reply=%A", query.Get("dlr-url"))
}

func TestRefusedCredentialsAreNotABounce(t *testing.T) {
	_, err := sendToGateway(t, sms.Message{}, http.StatusForbidden)

	require.ErrorContains(t, err, "403")
	require.NotErrorIs(t, err, sms.ErrRecipientRejected)
}

func TestNetworkErrorHoldsNeitherThePasswordNorTheText(t *testing.T) {
	_, err := sendToGateway(t, sms.Message{Text: "secretlink"}, 0)

	require.Error(t, err)
	require.NotRegexp(t, password+"|secretlink", err.Error())
}
