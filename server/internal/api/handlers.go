package api

import (
	"context"
	"fmt"
	"slices"

	"daybraid/server/internal/account"
	"daybraid/server/internal/apierror"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/draft"
	"daybraid/server/internal/group"
	"daybraid/server/internal/itemsync"
	"daybraid/server/internal/live"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/operation"
	"daybraid/server/internal/session"
	"daybraid/server/internal/store"
	"daybraid/server/internal/watch"
)

// Services are what the handlers call.
type Services struct {
	Store      *store.Store
	Sessions   *session.Service
	Accounts   *account.Service
	Groups     *group.Service
	Items      *itemsync.Service
	Operations *operation.Service
	Drafts     *draft.Service
	Imports    *calendarimport.Service
	Live       *live.Service
	Watches    *watch.Service
}

// handlers implements openapi.StrictServerInterface. The generated code discards the response of a
// handler that returns an error.
type handlers struct {
	Services
}

func (h handlers) GetLiveness(context.Context, openapi.GetLivenessRequestObject) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness204Response{}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := h.Store.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", apierror.New(openapi.ErrorCodeUpstreamUnavailable, "PostgreSQL is unreachable"), err)
	}
	return openapi.GetReadiness204Response{}, nil
}

func (h handlers) StartGoogleConsent(ctx context.Context, request openapi.StartGoogleConsentRequestObject) (openapi.StartGoogleConsentResponseObject, error) {
	location, err := h.Accounts.StartConsent(getHost(ctx), request.Params)
	return openapi.StartGoogleConsent302Response{Headers: openapi.RedirectResponseHeaders{Location: location}}, err
}

func (h handlers) FinishGoogleConsent(_ context.Context, request openapi.FinishGoogleConsentRequestObject) (openapi.FinishGoogleConsentResponseObject, error) {
	location, err := h.Accounts.FinishConsent(request.Params)
	return openapi.FinishGoogleConsent302Response{Headers: openapi.RedirectResponseHeaders{Location: location}}, err
}

func (h handlers) ConnectGoogleAccount(ctx context.Context, request openapi.ConnectGoogleAccountRequestObject) (openapi.ConnectGoogleAccountResponseObject, error) {
	response, err := h.Accounts.Connect(ctx, getSession(ctx), *request.Body)
	return openapi.ConnectGoogleAccount200JSONResponse(response), err
}

func (h handlers) DisconnectAccount(ctx context.Context, request openapi.DisconnectAccountRequestObject) (openapi.DisconnectAccountResponseObject, error) {
	authorizations, err := h.Accounts.ListAuthorizations(ctx, getSession(ctx).ID)
	if err != nil {
		return nil, err
	}
	if err := h.Accounts.Disconnect(ctx, getSession(ctx).ID, request.AccountID); err != nil {
		return nil, err
	}
	isOfOtherAccount := func(authorization account.Authorization) bool { return authorization.AccountID != request.AccountID }
	h.Watches.StopUnusedChannels(ctx, slices.DeleteFunc(authorizations, isOfOtherAccount))
	return openapi.DisconnectAccount204Response{}, nil
}

func (h handlers) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	authorizations, err := h.Accounts.ListAuthorizations(ctx, getSession(ctx).ID)
	if err != nil {
		return nil, err
	}
	if err := h.Sessions.Revoke(ctx, getSession(ctx).ID); err != nil {
		return nil, err
	}
	h.Live.NotifySignedOut(getSession(ctx).ID)
	h.Watches.StopUnusedChannels(ctx, authorizations)
	return openapi.SignOut204Response{}, nil
}

func (h handlers) SyncAccount(ctx context.Context, request openapi.SyncAccountRequestObject) (openapi.SyncAccountResponseObject, error) {
	connection, err := h.getConnection(ctx, request.Body.AccountID)
	if err != nil {
		return nil, err
	}
	response, err := h.Items.Sync(ctx, connection, *request.Body)
	h.Watches.WatchSyncedCalendars(ctx, connection, response.Pages)
	return openapi.SyncAccount200JSONResponse(response), err
}

func (h handlers) ListEventsInRange(ctx context.Context, request openapi.ListEventsInRangeRequestObject) (openapi.ListEventsInRangeResponseObject, error) {
	connection, err := h.getConnection(ctx, request.Body.AccountID)
	if err != nil {
		return nil, err
	}
	response, err := h.Items.ListEventsInRange(ctx, connection, *request.Body)
	return openapi.ListEventsInRange200JSONResponse(response), err
}

func (h handlers) ApplyOperations(ctx context.Context, request openapi.ApplyOperationsRequestObject) (openapi.ApplyOperationsResponseObject, error) {
	connection, err := h.getConnection(ctx, request.Body.AccountID)
	if err != nil {
		return nil, err
	}
	response, err := h.Operations.Apply(ctx, connection, *request.Body)
	h.notifyOfOperations(ctx, *request.Body, response.Results)
	return openapi.ApplyOperations200JSONResponse(response), err
}

func (h handlers) ListGroups(ctx context.Context, _ openapi.ListGroupsRequestObject) (openapi.ListGroupsResponseObject, error) {
	groups, err := h.Groups.ListGroups(ctx, getSession(ctx).ID)
	return openapi.ListGroups200JSONResponse{GroupsJSONResponse: openapi.GroupsJSONResponse{Groups: groups}}, err
}

func (h handlers) SaveGroups(ctx context.Context, request openapi.SaveGroupsRequestObject) (openapi.SaveGroupsResponseObject, error) {
	if err := h.Groups.SaveGroups(ctx, getSession(ctx).ID, request.Body.Groups); err != nil {
		return nil, err
	}
	h.notifyOfGroups(ctx, request.Body.Groups)
	groups, err := h.Groups.ListGroups(ctx, getSession(ctx).ID)
	return openapi.SaveGroups200JSONResponse{GroupsJSONResponse: openapi.GroupsJSONResponse{Groups: groups}}, err
}

func (h handlers) CreateDraft(ctx context.Context, request openapi.CreateDraftRequestObject) (openapi.CreateDraftResponseObject, error) {
	groups, err := h.Groups.ListGroups(ctx, getSession(ctx).ID)
	if err != nil {
		return nil, err
	}
	response, err := h.Drafts.CreateDraft(ctx, *request.Body, groups)
	return openapi.CreateDraft200JSONResponse(response), err
}

func (h handlers) PreviewImport(ctx context.Context, _ openapi.PreviewImportRequestObject) (openapi.PreviewImportResponseObject, error) {
	uploaded := getUpload(ctx)
	response, err := calendarimport.Preview(uploaded.file, uploaded.timezone)
	return openapi.PreviewImport200JSONResponse(response), err
}

func (h handlers) ImportEvents(ctx context.Context, request openapi.ImportEventsRequestObject) (openapi.ImportEventsResponseObject, error) {
	connection, err := h.getConnection(ctx, request.Body.AccountID)
	if err != nil {
		return nil, err
	}
	response, err := h.Imports.Import(ctx, connection, *request.Body)
	h.notifyOfImport(ctx, *request.Body, response.Results)
	return openapi.ImportEvents200JSONResponse(response), err
}

func (h handlers) getConnection(ctx context.Context, accountID string) (account.Connection, error) {
	return h.Accounts.GetConnection(ctx, getSession(ctx).ID, accountID)
}
