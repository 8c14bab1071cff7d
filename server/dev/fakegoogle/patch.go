package fakegoogle

import (
	"encoding/json"
	"maps"
	"reflect"
)

// applyPatch returns a copy of current with Google's patch semantics applied (objects merge,
// arrays are replaced, null clears), and the top-level JSON fields whose value changed.
func applyPatch[T any](c *call, current *T) (patched *T, changedFields []string, err error) {
	var original, patch map[string]any
	if err := c.decodeBody(&patch); err != nil {
		return nil, nil, err
	}
	if err := json.Unmarshal(mustMarshal(current), &original); err != nil {
		return nil, nil, err
	}
	merged := mergeObjects(original, patch)
	for field := range patch {
		if !reflect.DeepEqual(original[field], merged[field]) {
			changedFields = append(changedFields, field)
		}
	}
	if err := json.Unmarshal(mustMarshal(merged), &patched); err != nil {
		return nil, nil, newInvalidError("Invalid value: %v", err)
	}
	return patched, changedFields, nil
}

func mergeObjects(original, patch map[string]any) map[string]any {
	merged := make(map[string]any, len(original))
	maps.Copy(merged, original)
	for key, value := range patch {
		switch value := value.(type) {
		case nil:
			delete(merged, key)
		case map[string]any:
			nested, _ := original[key].(map[string]any)
			merged[key] = mergeObjects(nested, value)
		default:
			merged[key] = value
		}
	}
	return merged
}
