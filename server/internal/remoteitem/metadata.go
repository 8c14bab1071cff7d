// Package remoteitem converts Google's events and tasks to the API's items, and mirrors group and
// priority into extended properties and task notes.
package remoteitem

import (
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/store"
)

// Metadata holds the fields of an item that Google has no field for.
type Metadata struct {
	GroupID  string
	Priority openapi.Priority
}

// Apply returns m with the group and priority in changes applied.
func (m Metadata) Apply(changes openapi.ItemFields) Metadata {
	if changes.GroupID.IsSpecified() {
		m.GroupID = changes.GroupID.GetOrEmpty()
	}
	if changes.Priority != nil {
		m.Priority = *changes.Priority
	}
	return m
}

// StoredMetadata maps the remote ids of one source to the metadata that the server holds because
// Google cannot. An entry overrides the item's properties or tag.
type StoredMetadata map[string]Metadata

// IndexStoredMetadata groups rows by source id.
func IndexStoredMetadata(rows []store.ItemMetadata) map[string]StoredMetadata {
	index := map[string]StoredMetadata{}
	for _, row := range rows {
		if index[row.SourceID] == nil {
			index[row.SourceID] = StoredMetadata{}
		}
		index[row.SourceID][row.RemoteID] = Metadata{GroupID: row.GroupID, Priority: row.Priority}
	}
	return index
}

func (s StoredMetadata) resolve(remoteID string, mirrored Metadata) Metadata {
	if stored, ok := s[remoteID]; ok {
		return stored
	}
	return mirrored
}
