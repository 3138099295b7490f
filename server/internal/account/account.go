// Package account signs users in and keeps their sessions and settings.
package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/address"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/internal/usertext"
)

const maxDisplayNameLength = 80

// Service implements the account operations.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service { return &Service{deps: deps} }

// GetUser returns the account of userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return toAPIUser(s.deps.Queries.GetUser(ctx, userID))
}

// UpdateUser changes the settings that are present in changes.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, changes api.UpdateUserJSONRequestBody) (api.User, error) {
	params := db.UpdateUserSettingsParams{ID: userID, NotificationsEnabled: changes.NotificationsEnabled}
	var fields problem.Fields
	if changes.DisplayName != nil {
		displayName, err := usertext.ParseLine(*changes.DisplayName, maxDisplayNameLength)
		fields.Add("displayName", err)
		params.DisplayName = &displayName
	}
	if changes.TimeZone != nil {
		if zone, err := schedule.LoadZone(*changes.TimeZone); err != nil {
			fields.Add("timeZone", err)
		} else {
			params.TimeZone = new(zone.String())
		}
	}
	if err := fields.Err(); err != nil {
		return api.User{}, err
	}
	return toAPIUser(s.deps.Queries.UpdateUserSettings(ctx, params))
}

// toAPIUser converts the result of a query for the signed-in user.
func toAPIUser(user db.User, err error) (api.User, error) {
	if err != nil {
		return api.User{}, mapMissingUser(err)
	}
	return api.User{
		ID:                   user.ID,
		Email:                *user.Email,
		DisplayName:          user.DisplayName,
		TimeZone:             user.TimeZone,
		HasPassword:          user.PasswordHash != nil,
		NotificationsEnabled: user.NotificationsEnabled,
		CreatedAt:            user.CreatedAt,
	}, nil
}

// mapMissingUser covers an account that is deleted while one of its requests runs.
func mapMissingUser(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.New(api.ProblemCodeUnauthenticated, "the account is deleted")
	}
	return fmt.Errorf("query the user: %w", err)
}

// ParseEmailField normalizes the "email" field of a request.
func ParseEmailField(text string) (string, error) {
	email, err := address.NormalizeEmail(text)
	return email, problem.ForField("email", err)
}
