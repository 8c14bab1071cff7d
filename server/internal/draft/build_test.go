package draft

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/openapi"
)

// createDraft returns the draft for text when the model's output is content.
func createDraft(t *testing.T, text, content string) openapi.Draft {
	t.Helper()
	service, _ := startService(t, "", respondWithContent(content))
	draft, err := service.CreateDraft(t.Context(), newRequest(text), nil)
	require.NoError(t, err)
	return draft
}

func assertDraftJSON(t *testing.T, expected string, draft openapi.Draft) {
	t.Helper()
	actual, err := json.Marshal(draft)
	require.NoError(t, err)
	assert.JSONEq(t, expected, string(actual))
}

func TestCompleteAnswerGivesAnEventInTheUsersZone(t *testing.T) {
	actual := createDraft(t, "Zahnarzt Freitag 15 Uhr", `{"type":"event","title":"Zahnarzt",
		"date":"2027-01-15","time":"15:00","endDate":null,"endTime":"15:45","timezone":null,"notes":""}`)

	assertDraftJSON(t, `{"type":"event","title":"Zahnarzt","allDay":false,
		"start":"2027-01-15T15:00:00-05:00","end":"2027-01-15T15:45:00-05:00",
		"due":null,"notes":"","suggestedGroupId":null,"missingFields":["notes"]}`, actual)
}

func TestEventTimesAreValidated(t *testing.T) {
	testCases := []struct{ name, fields, expectedStart, expectedEnd string }{
		{
			"no stated length gives one hour", `"date":"2027-01-15","time":"23:30"`,
			"2027-01-15T23:30:00-05:00", "2027-01-16T00:30:00-05:00",
		},
		{
			"each end gets the offset of its own day",
			`"date":"2027-03-13","time":"22:00","endDate":"2027-03-14","endTime":"06:00"`,
			"2027-03-13T22:00:00-05:00", "2027-03-14T06:00:00-04:00",
		},
		{
			"a stated zone is converted", `"date":"2027-01-13","time":"15:00","timezone":"Europe/Oslo"`,
			"2027-01-13T09:00:00-05:00", "2027-01-13T10:00:00-05:00",
		},
		{"an all-day end is exclusive", `"date":"2027-02-15","endDate":"2027-02-17"`, "2027-02-15", "2027-02-18"},
		{"a last day before the first is empty", `"date":"2027-02-15","endDate":"2027-02-14"`, "2027-02-15", ""},
		{
			"an end before the start is empty", `"date":"2027-01-15","time":"15:00","endTime":"14:00"`,
			"2027-01-15T15:00:00-05:00", "",
		},
		{
			"a later last day without a time is empty", `"date":"2027-01-15","time":"15:00","endDate":"2027-01-17"`,
			"2027-01-15T15:00:00-05:00", "",
		},
		{"February 31 is empty", `"date":"2027-02-31","time":"15:00"`, "", ""},
		{"a time in a DST gap is empty", `"date":"2027-03-14","time":"02:30"`, "", ""},
		{"an unknown stated zone is empty", `"date":"2027-01-15","time":"15:00","timezone":"Oslo time"`, "", ""},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := createDraft(t, "Shift", `{"type":"event","title":"Shift",`+testCase.fields+`}`)

			assert.Equal(t, toNullable(testCase.expectedStart), actual.Start)
			assert.Equal(t, toNullable(testCase.expectedEnd), actual.End)
		})
	}
}

func TestEventWithADateAndNoTimeIsAllDay(t *testing.T) {
	actual := createDraft(t, "Offsite Monday", `{"type":"event","title":"Offsite","date":"2027-01-18"}`)

	assert.True(t, actual.AllDay)
}

func TestEmptyFieldsAreListedAsMissing(t *testing.T) {
	testCases := map[string][]openapi.DraftField{
		`{"type":"event","title":"Dentist","date":"2027-03-14","time":"02:30"}`: {"start", "end", "notes"},
		`{"type":"task","title":"Rent","date":"2027-02-31"}`:                    {"due", "notes"},
		`{"type":"task","title":" ","date":"2027-02-01","notes":"Cash"}`:        {"title"},
	}
	for content, expected := range testCases {
		assert.Equal(t, expected, createDraft(t, "Text", content).MissingFields, content)
	}
}

func TestTaskTimeGoesIntoTheNotes(t *testing.T) {
	actual := createDraft(t, "Submit expenses by Friday 5pm, with receipts",
		`{"type":"task","title":"Submit expenses","date":"2027-01-15","time":"17:00","notes":"With receipts"}`)

	assertDraftJSON(t, `{"type":"task","title":"Submit expenses","allDay":false,"start":null,"end":null,
		"due":"2027-01-15","notes":"At 17:00\nWith receipts","suggestedGroupId":null,"missingFields":[]}`, actual)
}

func TestOverlongNotesAreLeftEmpty(t *testing.T) {
	actual := createDraft(t, "Milk", `{"type":"task","title":"Milk","notes":"`+strings.Repeat("a", 2001)+`"}`)

	assert.Empty(t, actual.Notes)
}

func TestTimesWithSecondsAreAccepted(t *testing.T) {
	actual := createDraft(t, "Dentist",
		`{"type":"event","title":"Dentist","date":"2027-01-15","time":"15:00:00","endTime":"15:30:00"}`)

	assert.Equal(t, "2027-01-15T15:00:00-05:00", actual.Start.MustGet())
	assert.Equal(t, "2027-01-15T15:30:00-05:00", actual.End.MustGet())
}

func TestJSONInACodeFenceIsParsed(t *testing.T) {
	actual := createDraft(t, "Remind me to buy milk", "```json\n{\"type\":\"task\",\"title\":\"Buy milk\"}\n```")

	assert.Equal(t, "Buy milk", actual.Title)
}

func TestUnparseableOutputGivesTheRawTextTask(t *testing.T) {
	testCases := map[string]string{
		"prose":          "Sure! You have the dentist on Friday.",
		"truncated JSON": `{"type":"event","title":"Den`,
		"unknown type":   `{"type":"reminder","title":"Dentist"}`,
		"numeric title":  `{"type":"task","title":3}`,
	}
	for name, content := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := createDraft(t, "Dentist Friday", content)

			assertDraftJSON(t, `{"type":"task","title":"Dentist Friday","allDay":false,"start":null,"end":null,
				"due":null,"notes":"","suggestedGroupId":null,
				"missingFields":["start","end","due","notes","group"]}`, actual)
		})
	}
}

func TestRawTextPast200CharactersContinuesInTheNotes(t *testing.T) {
	actual := createDraft(t, strings.Repeat("é", 199)+"🎂 and candles", "prose")

	assert.Equal(t, strings.Repeat("é", 199)+"🎂", actual.Title)
	assert.Equal(t, "and candles", actual.Notes)
}
