package httpapi

import (
	"context"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/account"
)

func (h *handlers) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := account.New(h.deps).GetUser(ctx, getUserID(ctx))
	return api.GetUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := account.New(h.deps).UpdateUser(ctx, getUserID(ctx), *request.Body)
	return api.UpdateUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	tokens, err := account.New(h.deps).SetPassword(ctx, getIdentity(ctx), request.Body.Password)
	return api.SetPassword200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) RequestEmailChange(ctx context.Context, request api.RequestEmailChangeRequestObject) (api.RequestEmailChangeResponseObject, error) {
	sent, err := account.New(h.deps).RequestEmailChange(ctx, getUserID(ctx), request.Body.Email)
	return api.RequestEmailChange200JSONResponse{CodeSentJSONResponse: api.CodeSentJSONResponse(sent)}, err
}

func (h *handlers) VerifyEmailChange(ctx context.Context, request api.VerifyEmailChangeRequestObject) (api.VerifyEmailChangeResponseObject, error) {
	user, err := account.New(h.deps).VerifyEmailChange(ctx, getUserID(ctx), *request.Body)
	return api.VerifyEmailChange200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}
