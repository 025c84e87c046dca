package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/sos"
)

func (h *SOSHandler) GetSosContacts(ctx context.Context, _ api.GetSosContactsRequestObject) (api.GetSosContactsResponseObject, error) {
	contacts, err := h.getContactsResponse(ctx)
	return api.GetSosContacts200JSONResponse{CurrentSosContactsJSONResponse: contacts}, err
}

func (h *SOSHandler) SetSosContacts(ctx context.Context, request api.SetSosContactsRequestObject) (api.SetSosContactsResponseObject, error) {
	if err := h.SOS.SetMemberContacts(ctx, getUserID(ctx), request.Body.ContactIds); err != nil {
		return nil, err
	}
	contacts, err := h.getContactsResponse(ctx)
	return api.SetSosContacts200JSONResponse{CurrentSosContactsJSONResponse: contacts}, err
}

func (h *SOSHandler) SaveExternalSosContact(ctx context.Context, request api.SaveExternalSosContactRequestObject) (api.SaveExternalSosContactResponseObject, error) {
	err := h.SOS.SaveExternalContact(ctx, sos.ExternalContact{
		UserID: getUserID(ctx),
		ID:     request.ID,
		Name:   request.Body.Name,
		Phone:  lo.FromPtr(request.Body.Phone),
		Email:  lo.FromPtr(request.Body.Email),
	})
	if err != nil {
		return nil, err
	}
	contacts, err := h.getContactsResponse(ctx)
	return api.SaveExternalSosContact200JSONResponse{CurrentSosContactsJSONResponse: contacts}, err
}

func (h *SOSHandler) DeleteExternalSosContact(ctx context.Context, request api.DeleteExternalSosContactRequestObject) (api.DeleteExternalSosContactResponseObject, error) {
	if err := h.SOS.DeleteExternalContact(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	contacts, err := h.getContactsResponse(ctx)
	return api.DeleteExternalSosContact200JSONResponse{CurrentSosContactsJSONResponse: contacts}, err
}

func (h *SOSHandler) getContactsResponse(ctx context.Context) (api.CurrentSosContactsJSONResponse, error) {
	contacts, err := h.SOS.GetContacts(ctx, getUserID(ctx))
	return api.CurrentSosContactsJSONResponse{
		ContactIds: lo.CoalesceSliceOrEmpty(contacts.MemberIDs),
		ExternalContacts: convertSlice(contacts.External, func(contact sos.ExternalContact) api.ExternalSosContact {
			return api.ExternalSosContact{ID: contact.ID, Name: contact.Name, Phone: contact.Phone, Email: contact.Email}
		}),
	}, err
}
