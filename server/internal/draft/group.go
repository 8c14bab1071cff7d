package draft

import (
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"daybraid/server/internal/openapi"
)

// wordBoundary replaces `\b`, which knows only ASCII. The listed scripts put no space between
// words, so any of their characters may border a name.
const wordBoundary = `(?:^|$|[^\pL\pM\pN]|[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}])`

// findGroupID returns the id of the active group with the longest name that text holds as whole
// words, or "".
func findGroupID(text string, groups []openapi.Group) string {
	normalizedText := normalizeText(text)
	var matchedID, matchedName string
	for _, group := range groups {
		name := normalizeText(group.Name)
		if group.Deleted || group.Archived || len(name) <= len(matchedName) {
			continue
		}
		pattern := regexp.MustCompile(wordBoundary + regexp.QuoteMeta(name) + wordBoundary)
		if pattern.MatchString(normalizedText) {
			matchedID, matchedName = group.ID, name
		}
	}
	return matchedID
}

// normalizeText removes differences of case, Unicode composition and white space.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(cases.Fold().String(text))), " ")
}
