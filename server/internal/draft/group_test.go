package draft

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daybraid/server/internal/openapi"
)

func TestFindGroupIDMatchesWholeWords(t *testing.T) {
	testCases := []struct{ name, groupName, text, expected string }{
		{"ignores case", "Launch", "plan the LAUNCH party", "id"},
		{"accepts punctuation around the name", "Launch", "Slides (launch).", "id"},
		{"matches several words", "Home office", "Lamp for the home  office", "id"},
		{"rejects part of a word", "Art", "Start the party", ""},
		{"treats an accented letter as part of the word", "Caf", "Meet at the café", ""},
		{"matches a decomposed accent", "Café", "Meet at the cafe\u0301", "id"},
		{"matches Cyrillic", "Дача", "дача: купить краску", "id"},
		{"rejects part of a Cyrillic word", "Дача", "Передача документов", ""},
		{"matches in a script without spaces", "引越し", "明日引越しの準備", "id"},
		{"reads regexp characters as text", "C++ (v2)", "Review c++ (v2) notes", "id"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := findGroupID(testCase.text, []openapi.Group{{ID: "id", Name: testCase.groupName}})

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFindGroupIDPrefersTheLongestName(t *testing.T) {
	groups := []openapi.Group{{ID: "a", Name: "Launch"}, {ID: "b", Name: "Launch party"}, {ID: "c", Name: "Party"}}

	assert.Equal(t, "b", findGroupID("Cake for the launch party", groups))
}

func TestFindGroupIDSkipsArchivedAndDeletedGroups(t *testing.T) {
	groups := []openapi.Group{{ID: "a", Name: "Launch", Archived: true}, {ID: "b", Name: "Party", Deleted: true}}

	assert.Empty(t, findGroupID("Cake for the launch party", groups))
}
