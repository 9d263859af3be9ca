package httpapi

import (
	"cmp"
	"fmt"
	"math"
	"reflect"
	"strconv"
	"strings"
	"unicode/utf8"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// maxBytesPerGrapheme admits the longest emoji sequence and bounds a run of combining marks.
const maxBytesPerGrapheme = 40

// NormalizeInput applies text.Normalize to every string reachable from input, a pointer to a struct.
// It returns field errors for NUL, invalid UTF-8, NaN, an invalid model.Date, and a length outside the
// tags minGraphemes and maxGraphemes. A field tagged normalize:"false" is checked but not changed.
func NormalizeInput(input any) error {
	if fieldErrors := normalizeValue(reflect.ValueOf(input), "", ""); len(fieldErrors) > 0 {
		return apperror.NewValidation(fieldErrors...)
	}
	return nil
}

func normalizeValue(value reflect.Value, path string, tag reflect.StructTag) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	switch value.Kind() {
	case reflect.Pointer:
		if !value.IsNil() {
			return normalizeValue(value.Elem(), path, tag)
		}
	case reflect.Slice:
		if value.Type().Elem().Kind() == reflect.Uint8 {
			return nil
		}
		for index := range value.Len() {
			fieldErrors = append(fieldErrors, normalizeValue(value.Index(index), path, tag)...)
		}
	case reflect.Struct:
		for field, fieldValue := range value.Fields() {
			if (field.IsExported() || field.Anonymous) && field.Name != "RawBody" {
				fieldPath := joinFieldPath(path, getFieldName(field))
				fieldErrors = append(fieldErrors, normalizeValue(fieldValue, fieldPath, field.Tag)...)
			}
		}
	case reflect.Float32, reflect.Float64:
		// A query parameter can spell NaN, which passes every minimum and maximum.
		if math.IsNaN(value.Float()) {
			return []apperror.FieldError{{Field: path, Code: "invalid", Message: "number is NaN"}}
		}
	case reflect.String:
		if code, message := normalizeString(value, tag); code != "" {
			return []apperror.FieldError{{Field: path, Code: code, Message: message}}
		}
	}
	return fieldErrors
}

func normalizeString(value reflect.Value, tag reflect.StructTag) (code, message string) {
	if !utf8.ValidString(value.String()) || strings.ContainsRune(value.String(), 0) {
		return "invalid", "text contains NUL or invalid UTF-8"
	}
	if tag.Get("normalize") != "false" {
		value.SetString(text.Normalize(value.String()))
	}
	isAbsentParameter := value.String() == "" && tag.Get("query") != ""
	if date, isDate := reflect.TypeAssert[model.Date](value); isDate && !isAbsentParameter {
		if err := date.Validate(); err != nil {
			return "invalid", err.Error()
		}
	}
	return checkLength(value.String(), tag)
}

func checkLength(value string, tag reflect.StructTag) (code, message string) {
	minGraphemes, maxGraphemes := parseGraphemeLimits(tag)
	if maxGraphemes == 0 {
		return "", ""
	}
	graphemeCount := text.CountGraphemes(value)
	switch {
	case graphemeCount == 0 && minGraphemes > 0:
		return "required", "text is empty"
	case graphemeCount < minGraphemes:
		return "too_short", fmt.Sprintf("text has %d characters; the minimum is %d", graphemeCount, minGraphemes)
	case graphemeCount > maxGraphemes || len(value) > maxGraphemes*maxBytesPerGrapheme:
		return "too_long", fmt.Sprintf("text is longer than the maximum of %d characters", maxGraphemes)
	}
	return "", ""
}

// parseGraphemeLimits returns 0 for an absent tag.
func parseGraphemeLimits(tag reflect.StructTag) (minGraphemes, maxGraphemes int) {
	minGraphemes, _ = strconv.Atoi(tag.Get("minGraphemes"))
	maxGraphemes, _ = strconv.Atoi(tag.Get("maxGraphemes"))
	return minGraphemes, maxGraphemes
}

// getFieldName returns the field's name on the wire, which is empty for Body and for embedded structs.
func getFieldName(field reflect.StructField) string {
	jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return cmp.Or(jsonName, field.Tag.Get("query"), field.Tag.Get("path"), field.Tag.Get("form"))
}

func joinFieldPath(parent, name string) string {
	return strings.Trim(parent+"."+name, ".")
}
