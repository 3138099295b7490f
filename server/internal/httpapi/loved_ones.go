package httpapi

import (
	"context"

	"github.com/google/uuid"

	"yearpost.app/server/api"
)

func (h *handlers) ListLovedOnes(ctx context.Context, _ api.ListLovedOnesRequestObject) (api.ListLovedOnesResponseObject, error) {
	items, err := h.lovedOnes.List(ctx, getUserID(ctx))
	return api.ListLovedOnes200JSONResponse{Items: items}, err
}

func (h *handlers) SaveLovedOne(ctx context.Context, request api.SaveLovedOneRequestObject) (api.SaveLovedOneResponseObject, error) {
	if err := h.lovedOnes.Save(ctx, getUserID(ctx), request.LovedOneID, *request.Body); err != nil {
		return nil, err
	}
	response, err := h.getLovedOneResponse(ctx, request.LovedOneID)
	return api.SaveLovedOne200JSONResponse{LovedOneJSONResponse: response}, err
}

func (h *handlers) DeleteLovedOne(ctx context.Context, request api.DeleteLovedOneRequestObject) (api.DeleteLovedOneResponseObject, error) {
	return api.DeleteLovedOne204Response{}, h.lovedOnes.Delete(ctx, getUserID(ctx), request.LovedOneID)
}

func (h *handlers) ConfirmLovedOneDetails(ctx context.Context, request api.ConfirmLovedOneDetailsRequestObject) (api.ConfirmLovedOneDetailsResponseObject, error) {
	if err := h.lovedOnes.ConfirmDetails(ctx, getUserID(ctx), request.LovedOneID); err != nil {
		return nil, err
	}
	response, err := h.getLovedOneResponse(ctx, request.LovedOneID)
	return api.ConfirmLovedOneDetails200JSONResponse{LovedOneJSONResponse: response}, err
}

func (h *handlers) IntroduceTrustedContact(ctx context.Context, request api.IntroduceTrustedContactRequestObject) (api.IntroduceTrustedContactResponseObject, error) {
	if err := h.lovedOnes.Introduce(ctx, getUserID(ctx), request.LovedOneID, request.TrustedContactID); err != nil {
		return nil, err
	}
	response, err := h.getLovedOneResponse(ctx, request.LovedOneID)
	return api.IntroduceTrustedContact200JSONResponse{LovedOneJSONResponse: response}, err
}

func (h *handlers) getLovedOneResponse(ctx context.Context, lovedOneID uuid.UUID) (api.LovedOneJSONResponse, error) {
	lovedOne, err := h.lovedOnes.Get(ctx, getUserID(ctx), lovedOneID)
	return api.LovedOneJSONResponse(lovedOne), err
}
