package draft

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/oapi-codegen/nullable"

	"daybraid/server/internal/openapi"
)

const (
	maxTitleLength = 200
	// Notes come from a text of 500 characters, so far longer ones are invented.
	maxNotesLength = 2000
)

// buildDraft keeps the valid parts of the model's answer and leaves the others empty.
func buildDraft(modelAnswer answer, location *time.Location, groupID string) openapi.Draft {
	title, overflow := splitTitle(modelAnswer.Title)
	draft := newDraft(modelAnswer.Type, title, groupID)

	if modelAnswer.Type == openapi.DraftTypeTask {
		draft.Due = toNullable(resolveDueDate(modelAnswer))
		draft.Notes = joinNotes(overflow, formatDueTime(modelAnswer), modelAnswer.Notes)
		draft.MissingFields = listEmptyFields(draft,
			openapi.DraftFieldTitle, openapi.DraftFieldDue, openapi.DraftFieldNotes)
		return draft
	}

	start, end := resolveEventTime(modelAnswer, location)
	draft.Start, draft.End = toNullable(start), toNullable(end)
	draft.AllDay = modelAnswer.Time == "" && start != ""
	draft.Notes = joinNotes(overflow, modelAnswer.Notes)
	draft.MissingFields = listEmptyFields(draft,
		openapi.DraftFieldTitle, openapi.DraftFieldStart, openapi.DraftFieldEnd, openapi.DraftFieldNotes)
	return draft
}

// buildRawTextDraft returns the task that stands for unparseable output.
func buildRawTextDraft(text, groupID string) openapi.Draft {
	title, overflow := splitTitle(text)
	draft := newDraft(openapi.DraftTypeTask, title, groupID)
	draft.Notes = overflow
	draft.MissingFields = listEmptyFields(draft, openapi.DraftFieldStart, openapi.DraftFieldEnd,
		openapi.DraftFieldDue, openapi.DraftFieldNotes, openapi.DraftFieldGroup)
	return draft
}

func newDraft(draftType openapi.DraftType, title, groupID string) openapi.Draft {
	return openapi.Draft{
		Type:             draftType,
		Title:            title,
		Start:            nullable.NewNullNullable[string](),
		End:              nullable.NewNullNullable[string](),
		Due:              nullable.NewNullNullable[string](),
		SuggestedGroupID: toNullable(groupID),
	}
}

// listEmptyFields returns those of fields that have no value in draft.
func listEmptyFields(draft openapi.Draft, fields ...openapi.DraftField) []openapi.DraftField {
	hasValue := map[openapi.DraftField]bool{
		openapi.DraftFieldTitle: draft.Title != "",
		openapi.DraftFieldStart: !draft.Start.IsNull(),
		openapi.DraftFieldEnd:   !draft.End.IsNull(),
		openapi.DraftFieldDue:   !draft.Due.IsNull(),
		openapi.DraftFieldNotes: draft.Notes != "",
		openapi.DraftFieldGroup: !draft.SuggestedGroupID.IsNull(),
	}
	return slices.DeleteFunc(fields, func(field openapi.DraftField) bool { return hasValue[field] })
}

// splitTitle puts text on one line and cuts it at maxTitleLength code points, as the app counts.
func splitTitle(text string) (title, overflow string) {
	line := []rune(strings.Join(strings.Fields(text), " "))
	length := min(len(line), maxTitleLength)
	return strings.TrimSpace(string(line[:length])), strings.TrimSpace(string(line[length:]))
}

func joinNotes(parts ...string) string {
	var lines []string
	for _, part := range parts {
		line := strings.TrimSpace(part)
		if line != "" && utf8.RuneCountInString(line) <= maxNotesLength {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

func toNullable(value string) nullable.Nullable[string] {
	if value == "" {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(value)
}
