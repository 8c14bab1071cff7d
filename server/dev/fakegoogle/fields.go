package fakegoogle

import (
	"net/http"
	"reflect"
	"strings"

	"github.com/tidwall/gjson"
)

// selection is a parsed `fields` parameter. An empty selection selects the whole value.
type selection map[string]selection

// marshalFields encodes the parts of value that the `fields` parameter selects.
func marshalFields(value any, fields string) ([]byte, error) {
	if fields == "" {
		return mustMarshal(value), nil
	}
	selected := selection{}
	rest, ok := selected.parseList(strings.ReplaceAll(fields, " ", ""))
	if !ok || rest != "" || !selected.matchesType(reflect.TypeOf(value)) {
		return nil, newError(http.StatusBadRequest, "invalidParameter", "Invalid field selection "+fields)
	}
	return selected.appendJSON(nil, gjson.ParseBytes(mustMarshal(value))), nil
}

// parseList consumes `a,b/c,d(e,f)` from the start of text.
func (s selection) parseList(text string) (rest string, ok bool) {
	for {
		if rest, ok = s.parsePath(text); !ok || !strings.HasPrefix(rest, ",") {
			return rest, ok
		}
		text = rest[1:]
	}
}

func (s selection) parsePath(text string) (rest string, ok bool) {
	end := strings.IndexAny(text, ",/()")
	if end < 0 {
		end = len(text)
	}
	name, rest := text[:end], text[end:]
	if name == "" {
		return rest, false
	}
	if s[name] == nil {
		s[name] = selection{}
	}
	switch {
	case strings.HasPrefix(rest, "/"):
		return s[name].parsePath(rest[1:])
	case strings.HasPrefix(rest, "("):
		if rest, ok = s[name].parseList(rest[1:]); !ok {
			return rest, false
		}
		return strings.CutPrefix(rest, ")")
	}
	return rest, true
}

// matchesType reports whether every selected name is a JSON field of valueType.
func (s selection) matchesType(valueType reflect.Type) bool {
	for valueType.Kind() == reflect.Pointer || valueType.Kind() == reflect.Slice {
		valueType = valueType.Elem()
	}
	if valueType.Kind() != reflect.Struct {
		return valueType.Kind() == reflect.Map || len(s) == 0
	}
	matchCount := 0
	if _, ok := s["*"]; ok {
		matchCount++
	}
	for field := range valueType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		if nested, ok := s[name]; ok && nested.matchesType(field.Type) {
			matchCount++
		}
	}
	return matchCount == len(s)
}

func (s selection) appendJSON(output []byte, value gjson.Result) []byte {
	if _, selectsAll := s["*"]; selectsAll || len(s) == 0 || value.Type != gjson.JSON {
		return append(output, value.Raw...)
	}
	isArray, separator := value.IsArray(), ""
	output = append(output, value.Raw[0])
	value.ForEach(func(key, element gjson.Result) bool {
		if isArray {
			output = s.appendJSON(append(output, separator...), element)
			separator = ","
		} else if nested, ok := s[key.Str]; ok {
			output = nested.appendJSON(append(output, separator+key.Raw+":"...), element)
			separator = ","
		}
		return true
	})
	return append(output, value.Raw[len(value.Raw)-1])
}
