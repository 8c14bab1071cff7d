package operation

import (
	"strconv"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

type field int

const (
	fieldTitle field = iota
	fieldNotes
	fieldLocation
	fieldTime
	fieldDue
	fieldCompleted
	fieldReply
)

// content holds the fields that are present, other than group and priority, as comparable strings.
type content map[field]string

func buildContent(fields openapi.ItemFields) content {
	values := content{}
	if fields.Title != nil {
		values[fieldTitle] = *fields.Title
	}
	if fields.Notes != nil {
		values[fieldNotes] = *fields.Notes
	}
	if fields.Location != nil {
		values[fieldLocation] = *fields.Location
	}
	if fields.Time != nil {
		values[fieldTime] = google.NormalizeTime(fields.Time.Start) + "/" + google.NormalizeTime(fields.Time.End)
	}
	if fields.Due.IsSpecified() {
		values[fieldDue] = fields.Due.GetOrEmpty()
	}
	if fields.Completed != nil {
		values[fieldCompleted] = strconv.FormatBool(*fields.Completed)
	}
	if fields.Reply != "" {
		values[fieldReply] = string(fields.Reply)
	}
	return values
}

func hasContent(fields openapi.ItemFields) bool {
	return len(buildContent(fields)) > 0
}

// selectChanges returns the content fields of requested that the item has and that differ from current.
func selectChanges(current content, requested openapi.ItemFields) openapi.ItemFields {
	values := buildContent(requested)
	isChanged := func(name field) bool {
		currentValue, exists := current[name]
		return exists && currentValue != values[name]
	}
	var changes openapi.ItemFields
	if isChanged(fieldTitle) {
		changes.Title = requested.Title
	}
	if isChanged(fieldNotes) {
		changes.Notes = requested.Notes
	}
	if isChanged(fieldLocation) {
		changes.Location = requested.Location
	}
	if isChanged(fieldTime) {
		changes.Time = requested.Time
	}
	if isChanged(fieldDue) {
		changes.Due = requested.Due
	}
	if isChanged(fieldCompleted) {
		changes.Completed = requested.Completed
	}
	if isChanged(fieldReply) {
		changes.Reply = requested.Reply
	}
	return changes
}

// hasNewerChange reports whether current differs from base, the content that the user saw, in a
// field where it does not already equal the edit. A new location counts only if the edit would
// overwrite it.
func hasNewerChange(current, base, edit content) bool {
	for name, baseValue := range base {
		currentValue, exists := current[name]
		editValue, isEdited := edit[name]
		isRelevant := exists && name != fieldReply && (name != fieldLocation || isEdited)
		if isRelevant && currentValue != baseValue && (!isEdited || currentValue != editValue) {
			return true
		}
	}
	return false
}

// isIgnored reports whether Google accepted a write but left a written field as it was.
func isIgnored(before, after, written content) bool {
	for name := range written {
		if before[name] == after[name] {
			return true
		}
	}
	return false
}
