package demo

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
)

// The demo account's test login.
const (
	Email    = "anna@example.com"
	Password = "demo-password"
)

const timeZone = "Europe/Berlin"

var (
	codePattern     = regexp.MustCompile(`\b\d{6}\b`)
	linkPathPattern = regexp.MustCompile(`/m/[\w-]+`)
)

func (c *client) createAccount(now time.Time) {
	c.setClock(now)
	c.call(http.MethodPost, "/auth/code/request", api.EmailRequest{Email: Email}, nil)
	// The code's email is sent in the background; setting the clock waits for it.
	c.setClock(now)

	var tokens api.Tokens
	code := c.findInNewestMessage(Email, codePattern)
	c.call(http.MethodPost, "/auth/code/verify", api.VerifySignInCodeJSONBody{Email: Email, Code: code, TimeZone: timeZone}, &tokens)
	c.accessToken = tokens.AccessToken
	c.call(http.MethodPut, "/me/password", api.SetPasswordJSONBody{Password: Password}, &tokens)
	c.accessToken = tokens.AccessToken
	c.call(http.MethodPatch, "/me", api.UpdateUserJSONBody{DisplayName: new("Anna"), NotificationsEnabled: new(true)}, nil)
}

func (c *client) buy(product string) {
	receipt := fmt.Sprintf("dev:app.yearpost.%s:%s", product, uuid.New())
	c.call(http.MethodPost, "/entitlements/verify", api.VerifyReceiptJSONBody{Receipt: receipt}, nil)
}

func (c *client) addLovedOne(input api.LovedOneInput) uuid.UUID {
	id := uuid.New()
	c.call(http.MethodPut, "/loved-ones/"+id.String(), input, nil)
	return id
}

// reply answers the newest memory that was emailed to email.
func (c *client) reply(email, reaction, note string) {
	form := url.Values{"reaction": {reaction}, "note": {note}}
	path := c.findInNewestMessage(email, linkPathPattern) + "/reply"
	c.send(http.MethodPost, path, "application/x-www-form-urlencoded", []byte(form.Encode()))
}

func (c *client) findInNewestMessage(email string, pattern *regexp.Regexp) string {
	messages := c.server.Outbox.MessagesTo(email)
	if len(messages) == 0 {
		c.recordError(fmt.Errorf("no message to %s", email))
		return ""
	}
	return pattern.FindString(messages[len(messages)-1].Text)
}
