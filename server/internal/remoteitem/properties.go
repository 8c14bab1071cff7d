package remoteitem

import (
	"regexp"
	"strconv"

	"google.golang.org/api/calendar/v3"
)

// Property names have one letter, so that a key stays within Google's 44 characters.
const (
	groupProperty      = "g"
	priorityProperty   = "p"
	linkedTaskProperty = "t"
	// isGroupedProperty exists because events.list filters by exact value only.
	isGroupedProperty = "m"
	isGroupedValue    = "1"
)

const groupIDPattern = `[0-9a-f-]{36}`

var (
	groupIDRegexp  = regexp.MustCompile(`^` + groupIDPattern + `$`)
	priorityRegexp = regexp.MustCompile(`^[0-3]$`)
)

// buildPropertyKey includes accountID, since all who share a calendar share its private properties.
func buildPropertyKey(accountID, name string) string {
	return "daybraid_" + accountID + "_" + name
}

// BuildGroupedFilter returns the privateExtendedProperty filter for the account's grouped events.
func BuildGroupedFilter(accountID string) string {
	return buildPropertyKey(accountID, isGroupedProperty) + "=" + isGroupedValue
}

// BuildProperties returns the private properties of a new event. Empty values get no key.
func BuildProperties(accountID string, metadata Metadata, linkedTaskID string) *calendar.EventExtendedProperties {
	private := map[string]string{}
	if metadata.GroupID != "" {
		private[buildPropertyKey(accountID, groupProperty)] = metadata.GroupID
		private[buildPropertyKey(accountID, isGroupedProperty)] = isGroupedValue
	}
	if metadata.Priority != 0 {
		private[buildPropertyKey(accountID, priorityProperty)] = strconv.Itoa(metadata.Priority)
	}
	if linkedTaskID != "" {
		private[buildPropertyKey(accountID, linkedTaskProperty)] = linkedTaskID
	}
	return &calendar.EventExtendedProperties{Private: private}
}

// BuildPropertyPatch returns a patch that sets or deletes the account's metadata keys and no others.
func BuildPropertyPatch(accountID string, metadata Metadata) *calendar.EventExtendedProperties {
	patch := BuildProperties(accountID, metadata, "")
	// Without ForceSendFields, the client omits an empty map together with its null keys.
	patch.ForceSendFields = []string{"Private"}
	for _, name := range []string{groupProperty, isGroupedProperty, priorityProperty} {
		key := buildPropertyKey(accountID, name)
		if _, isSet := patch.Private[key]; !isSet {
			patch.NullFields = append(patch.NullFields, "Private."+key)
		}
	}
	return patch
}

// ParseProperties returns the account's metadata in the event. Malformed values count as absent.
func ParseProperties(accountID string, event *calendar.Event) Metadata {
	var metadata Metadata
	if value := getProperty(accountID, event, groupProperty); groupIDRegexp.MatchString(value) {
		metadata.GroupID = value
	}
	if value := getProperty(accountID, event, priorityProperty); priorityRegexp.MatchString(value) {
		metadata.Priority = parseDigit(value)
	}
	return metadata
}

func getProperty(accountID string, event *calendar.Event, name string) string {
	if event.ExtendedProperties == nil {
		return ""
	}
	return event.ExtendedProperties.Private[buildPropertyKey(accountID, name)]
}

func parseDigit(digit string) int {
	return int(digit[0] - '0')
}
