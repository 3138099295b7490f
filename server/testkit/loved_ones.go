package testkit

import (
	"github.com/google/uuid"

	"yearpost.app/server/api"
)

// SaveLovedOne creates or replaces the loved one with id.
func (c *Client) SaveLovedOne(id uuid.UUID, input api.LovedOneInput) api.LovedOne {
	c.T.Helper()
	return Decode[api.LovedOne](c.Put("/loved-ones/"+id.String(), input))
}

// CreateLovedOne adds a loved one named Lise who is reached at email.
func (c *Client) CreateLovedOne(email string) api.LovedOne {
	c.T.Helper()
	return c.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", Email: &email})
}

// CreateChild adds a loved one named Mia who is reached through contacts.
func (c *Client) CreateChild(contacts ...api.TrustedContactInput) api.LovedOne {
	c.T.Helper()
	return c.SaveLovedOne(uuid.New(), NewChildInput(contacts...))
}

// NewChildInput returns the details of a loved one named Mia who is reached through contacts.
func NewChildInput(contacts ...api.TrustedContactInput) api.LovedOneInput {
	contacts = append([]api.TrustedContactInput{}, contacts...)
	return api.LovedOneInput{Name: "Mia", NoDirectContact: true, TrustedContacts: &contacts}
}

// NewTrustedContact returns a trusted contact who is reached at email.
func NewTrustedContact(name, email string) api.TrustedContactInput {
	return api.TrustedContactInput{ID: uuid.New(), Name: &name, Email: &email}
}
