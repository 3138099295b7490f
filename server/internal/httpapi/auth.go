package httpapi

import (
	"context"

	"yearpost.app/server/api"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	if err := h.accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	sent, err := h.accounts.RequestSignInCode(ctx, request.Body.Email)
	return api.RequestSignInCode200JSONResponse{CodeSentJSONResponse: api.CodeSentJSONResponse(sent)}, err
}

func (h *handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	if err := h.accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	tokens, err := h.accounts.SignInWithCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	if err := h.accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	tokens, err := h.accounts.SignInWithPassword(ctx, *request.Body)
	return api.SignInWithPassword200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.accounts.RefreshTokens(ctx, request.Body.RefreshToken)
	return api.RefreshTokens200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.accounts.SignOut(ctx, request.Body.RefreshToken)
}
