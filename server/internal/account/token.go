package account

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
)

const accessTokenLifetime = 15 * time.Minute

// tokenKind selects the signing key, so that one kind of token is never accepted as the other.
type tokenKind string

const (
	accessToken  tokenKind = "access token"
	refreshToken tokenKind = "refresh token"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen"`
}

func (s *Service) issueTokens(session db.Session) (api.Tokens, error) {
	access, err := s.signToken(accessToken, session, time.Now().Add(accessTokenLifetime))
	if err != nil {
		return api.Tokens{}, err
	}
	refresh, err := s.signToken(refreshToken, session, session.ExpiresAt)
	return api.Tokens{AccessToken: access, RefreshToken: refresh, UserID: session.UserID}, err
}

func (s *Service) signToken(kind tokenKind, session db.Session, expiresAt time.Time) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: session.UserID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        session.ID,
		Generation:       session.Generation,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.deps.Signer.DeriveKey(string(kind)))
	if err != nil {
		return "", fmt.Errorf("sign the %s: %w", kind, err)
	}
	return token, nil
}

func (s *Service) parseToken(kind tokenKind, token string) (tokenClaims, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.deps.Signer.DeriveKey(string(kind)), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if err != nil {
		return tokenClaims{}, problem.New(api.ProblemCodeUnauthenticated, "the %s is missing, invalid or expired", kind)
	}
	return claims, nil
}
