package operation

import (
	"context"
	"sync"

	"golang.org/x/sync/errgroup"
	"google.golang.org/api/calendar/v3"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

// The values of sendUpdates. It is always set, since Google has changed its default.
const (
	notifyAllGuests = "all"
	notifyNoGuests  = "none"
)

type eventCollection struct {
	*batch
	source google.Source
}

func (c *eventCollection) get(ctx context.Context, remoteID string) (item, error) {
	var role remoteitem.AccessRole
	var group errgroup.Group
	group.Go(func() (err error) {
		role, err = c.getRole(ctx)
		return err
	})
	// All fields are read, since a reply sends the attendees back.
	event, err := google.Retry(ctx, c.client.Calendar.Events.Get(c.source.RemoteID, remoteID).Context(ctx).Do)
	if roleError := group.Wait(); roleError != nil {
		return nil, roleError
	}
	if err != nil {
		return nil, mapMissingItem(err)
	}
	return c.newItem(event, role, c.metadataBySourceID[c.source.ID()])
}

func (c *eventCollection) getRole(ctx context.Context) (remoteitem.AccessRole, error) {
	c.roleMutex.Lock()
	getter, ok := c.roleGetters[c.source.RemoteID]
	if !ok {
		getter = sync.OnceValues(func() (remoteitem.AccessRole, error) {
			call := c.client.Calendar.CalendarList.Get(c.source.RemoteID).Fields("accessRole")
			entry, err := google.Retry(ctx, call.Context(ctx).Do)
			if err != nil {
				return "", err
			}
			return remoteitem.AccessRole(entry.AccessRole), nil
		})
		c.roleGetters[c.source.RemoteID] = getter
	}
	c.roleMutex.Unlock()
	return getter()
}

// create is idempotent because the phone chooses the event's id.
func (c *eventCollection) create(ctx context.Context, operation openapi.Operation) (item, error) {
	event, err := buildNewEvent(c.source.AccountID, operation)
	if err != nil {
		return nil, err
	}
	call := c.client.Calendar.Events.Insert(c.source.RemoteID, event).SendUpdates(notifyAllGuests)
	created, err := google.Retry(ctx, call.Context(ctx).Do)
	if google.Classify(err) == google.ErrorDuplicate {
		return c.get(ctx, operation.RemoteID)
	}
	if err != nil {
		return nil, err
	}
	return c.newItem(created, remoteitem.RoleWriter, nil)
}

func (c *eventCollection) newItem(event *calendar.Event, role remoteitem.AccessRole, stored remoteitem.StoredMetadata) (item, error) {
	if !remoteitem.IsDisplayable(event) {
		return nil, errItemGone
	}
	view := remoteitem.Calendar{Source: c.source, AccountEmail: c.connection.Email, Role: role, Stored: stored}
	return &eventItem{eventCollection: c, view: view, event: event, converted: view.ConvertEvent(event)}, nil
}

type eventItem struct {
	*eventCollection
	view      remoteitem.Calendar
	event     *calendar.Event
	converted openapi.RemoteEvent
}

func (e *eventItem) getEtag() string {
	return e.converted.Etag
}

func (e *eventItem) getContent() content {
	values := buildContent(openapi.ItemFields{
		Title:    &e.converted.Title,
		Notes:    &e.converted.Notes,
		Location: &e.converted.Location,
		Time:     &e.converted.Time,
	})
	values[fieldReply] = string(e.converted.Reply)
	return values
}

func (e *eventItem) getMetadata() remoteitem.Metadata {
	return remoteitem.Metadata{GroupID: e.converted.GroupID, Priority: e.converted.Priority}
}

func (e *eventItem) buildResult(status openapi.OperationStatus) openapi.OperationResult {
	return openapi.OperationResult{Status: status, Event: &e.converted}
}

func (e *eventItem) update(ctx context.Context, changes openapi.ItemFields, metadata remoteitem.Metadata) (item, error) {
	if !e.isAllowed(changes) {
		return nil, errForbidden
	}
	patch, err := buildEventPatch(e.view, e.event, changes)
	if err != nil {
		return nil, err
	}
	hasNewMetadata := metadata != e.getMetadata()
	if hasNewMetadata && e.view.CanMirrorMetadata(e.event) {
		patch.ExtendedProperties = remoteitem.BuildPropertyPatch(e.source.AccountID, metadata)
	}

	event := e.event
	if hasContent(changes) {
		event, err = e.sendPatch(ctx, patch, notifyAllGuests)
	} else if patch.ExtendedProperties != nil {
		event, err = e.sendMetadataPatch(ctx, patch)
	}
	if err != nil {
		return nil, err
	}

	stored := e.view.Stored
	if hasNewMetadata && remoteitem.ParseProperties(e.source.AccountID, event) == metadata {
		stored, err = nil, e.deleteStoredMetadata(ctx, e.source, event.Id)
	} else if hasNewMetadata {
		stored, err = e.storeMetadata(ctx, e.source, event.Id, metadata)
	}
	if err != nil {
		return nil, err
	}
	return e.newItem(event, e.view.Role, stored)
}

// isAllowed refuses a guest's edit of shared fields, which Google may apply to their copy only.
func (e *eventItem) isAllowed(changes openapi.ItemFields) bool {
	canReply := e.converted.Reply != "" && !e.view.IsOtherUsersCalendar()
	if changes.Reply != "" && !canReply {
		return false
	}
	changes.Reply = ""
	return !hasContent(changes) || e.converted.ReadOnlyReason == ""
}

// sendMetadataPatch returns the unchanged event if Google refuses the properties, so that the
// server stores them instead.
func (e *eventItem) sendMetadataPatch(ctx context.Context, patch *calendar.Event) (*calendar.Event, error) {
	event, err := e.sendPatch(ctx, patch, notifyNoGuests)
	if kind := google.Classify(err); kind == google.ErrorForbidden || kind == google.ErrorInvalid {
		return e.event, nil
	}
	return event, err
}

func (e *eventItem) sendPatch(ctx context.Context, patch *calendar.Event, sendUpdates string) (*calendar.Event, error) {
	call := e.client.Calendar.Events.Patch(e.source.RemoteID, e.event.Id, patch).SendUpdates(sendUpdates).Context(ctx)
	call.Header().Set("If-Match", e.event.Etag)
	event, err := google.Retry(ctx, call.Do)
	return event, mapMissingItem(err)
}

func (e *eventItem) delete(ctx context.Context) error {
	call := e.client.Calendar.Events.Delete(e.source.RemoteID, e.event.Id).SendUpdates(notifyAllGuests).Context(ctx)
	call.Header().Set("If-Match", e.event.Etag)
	if err := google.RetryWithoutResult(ctx, call.Do); err != nil && !google.IsMissing(err) {
		return err
	}
	return e.deleteStoredMetadata(ctx, e.source, e.event.Id)
}
