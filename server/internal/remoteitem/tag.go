package remoteitem

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf16"
)

// Google's length limits, in characters.
const (
	MaxTitleLength = 1024
	MaxNotesLength = 8192
)

// noGroupID stands for the group in the tag of a task that has only a priority.
const noGroupID = "none"

var tagRegexp = regexp.MustCompile(`\[grp:(` + groupIDPattern + `|` + noGroupID + `) p:([0-3])\]`)

// ParseTag splits a task's notes into the user's text and the metadata in its last tag. Text that
// the user typed on the tag's line is kept.
func ParseTag(notes string) (text string, metadata Metadata) {
	var textLines []string
	for line := range strings.SplitSeq(notes, "\n") {
		match := tagRegexp.FindStringSubmatch(line)
		if match == nil {
			textLines = append(textLines, line)
			continue
		}
		metadata = Metadata{Priority: parseDigit(match[2])}
		if match[1] != noGroupID {
			metadata.GroupID = match[1]
		}
		if remainder := strings.TrimSpace(tagRegexp.ReplaceAllString(line, "")); remainder != "" {
			textLines = append(textLines, remainder)
		}
	}
	return strings.Join(textLines, "\n"), metadata
}

// AppendTag returns text followed by the tag line for metadata, or text alone for empty metadata.
// If the tag would exceed MaxNotesLength, it returns text and false.
func AppendTag(text string, metadata Metadata) (notes string, ok bool) {
	if metadata == (Metadata{}) {
		return text, true
	}
	notes = fmt.Sprintf("[grp:%s p:%d]", cmp.Or(metadata.GroupID, noGroupID), metadata.Priority)
	if text != "" {
		notes = text + "\n" + notes
	}
	// UTF-16 units are the stricter of the two ways in which Google may count characters.
	if len(utf16.Encode([]rune(notes))) > MaxNotesLength {
		return text, false
	}
	return notes, true
}
