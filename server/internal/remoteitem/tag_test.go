package remoteitem

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	groupID = "11111111-2222-4333-8444-555555555555"
	tag     = "[grp:" + groupID + " p:2]"
)

func TestParseTagKeepsTheTextAroundTheTag(t *testing.T) {
	expectedTexts := map[string]string{
		tag:                          "",
		"before\n" + tag:             "before",
		tag + "\nafter":              "after",
		"before\n" + tag + "\nafter": "before\nafter",
		"before\n" + tag + " after":  "before\nafter",
		"trailing line\n\n" + tag:    "trailing line\n",
		"[grp:none p:1]\n" + tag:     "",
	}
	for notes, expectedText := range expectedTexts {
		text, metadata := ParseTag(notes)

		assert.Equal(t, expectedText, text, notes)
		assert.Equal(t, Metadata{GroupID: groupID, Priority: 2}, metadata, notes)
	}
}

func TestParseTagLeavesAMalformedLineAsText(t *testing.T) {
	for _, notes := range []string{"[grp:launch p:2]", "[grp:" + groupID + " p:9]", "[grp:" + groupID + " p:2"} {
		text, metadata := ParseTag(notes)

		assert.Equal(t, notes, text)
		assert.Zero(t, metadata, notes)
	}
}

func TestAppendTagAddsNoLineForEmptyMetadata(t *testing.T) {
	notes, _ := AppendTag("Call back", Metadata{})

	assert.Equal(t, "Call back", notes)
}

func TestAppendTagMarksAMissingGroup(t *testing.T) {
	notes, _ := AppendTag("Call back", Metadata{Priority: 3})

	assert.Equal(t, "Call back\n[grp:none p:3]", notes)
}

func TestAppendTagFitsUpToTheNotesLimit(t *testing.T) {
	longestText := strings.Repeat("é", MaxNotesLength-len("\n[grp:none p:3]"))

	_, fitsAtLimit := AppendTag(longestText, Metadata{Priority: 3})
	_, fitsBeyondLimit := AppendTag(longestText+"é", Metadata{Priority: 3})

	assert.True(t, fitsAtLimit)
	assert.False(t, fitsBeyondLimit)
}
