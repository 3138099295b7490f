package httpapi

import (
	"context"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/account"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	accounts := account.New(h.deps)
	if err := accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	sent, err := accounts.RequestSignInCode(ctx, request.Body.Email)
	return api.RequestSignInCode200JSONResponse{CodeSentJSONResponse: api.CodeSentJSONResponse(sent)}, err
}

func (h *handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	accounts := account.New(h.deps)
	if err := accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	tokens, err := accounts.SignInWithCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	accounts := account.New(h.deps)
	if err := accounts.LimitClient(ctx, getClientIP(ctx)); err != nil {
		return nil, err
	}
	tokens, err := accounts.SignInWithPassword(ctx, *request.Body)
	return api.SignInWithPassword200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := account.New(h.deps).RefreshTokens(ctx, request.Body.RefreshToken)
	return api.RefreshTokens200JSONResponse{TokensJSONResponse: api.TokensJSONResponse(tokens)}, err
}

func (h *handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, account.New(h.deps).SignOut(ctx, request.Body.RefreshToken)
}
