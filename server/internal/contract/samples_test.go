package contract

import (
	"encoding/base64"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/model"
)

// sample is a value for one field.
type sample struct {
	value any
	// isInvalid means that the server must refuse the value. Any other value may be accepted or refused.
	isInvalid bool
}

func listUnusual(values ...any) (samples []sample) {
	for _, value := range values {
		samples = append(samples, sample{value: value})
	}
	return samples
}

func listInvalid(values ...any) (samples []sample) {
	for _, value := range values {
		samples = append(samples, sample{value: value, isInvalid: true})
	}
	return samples
}

const (
	familyEmoji   = "👨\u200d👩\u200d👧\u200d👦"
	unknownCityID = 7
	// hugeLength fits in the 8 KiB of a request's headers.
	hugeLength = 6000
)

var unusualTexts = []any{
	"", " \n\u200b", "%_\\", `'); -- "<b>{{.}} ? @name $1`, "a & | ! :* (", "\u202eسائق ٤٢ \u0001", "İß ǅ ﷺ 運転手", "\u0301\u0301\u0301",
}

// listSamples returns the values to try in the field name. foreignIDs are ids of rows that another user owns.
func listSamples(name string, described *schema, foreign foreignIDs) []sample {
	switch described = described.resolve(); {
	case described.Enum != nil:
		samples := listInvalid("unknown", "\x00")
		for _, value := range described.Enum {
			samples = append(samples, sample{value: value})
		}
		return samples
	case described.Type == "array":
		return listArraySamples(name, described, foreign)
	case described.Type == "boolean":
		return append(listUnusual(true, false), listInvalid("maybe")...)
	case name == "cityId":
		return append(listUnusual(0, apitest.Hamburg, apitest.Dallas), listInvalid(unknownCityID, -1, math.MaxInt32, math.MaxInt32+1)...)
	case described.Type == "integer" || described.Type == "number":
		return listNumberSamples(described)
	case described.Format == "date":
		return append(listUnusual("1900-01-01", "2200-12-31"), listInvalid("0000-01-01", "9999-12-31", "2027-02-30", "2027-01-01T00:00:00Z")...)
	case name == "cursor":
		return listCursorSamples()
	case name == "id" || strings.HasSuffix(name, "Id") || strings.HasSuffix(name, "Ids"):
		return listIDSamples(name, foreign)
	case described.Type == "string":
		return listTextSamples(described)
	default:
		return listUnusual(object{}, []any{}, "text")
	}
}

func listArraySamples(name string, described *schema, foreign foreignIDs) []sample {
	itemSamples := listSamples(name, described.Items, foreign)
	lastItem := itemSamples[len(itemSamples)-1].value
	samples := listUnusual([]any{}, []any{nil}, []any{lastItem, lastItem})
	for _, item := range itemSamples {
		samples = append(samples, sample{[]any{item.value}, item.isInvalid})
	}
	if described.MaxItems > 0 {
		samples = append(samples, listInvalid(slices.Repeat([]any{lastItem}, described.MaxItems+1))...)
	}
	return samples
}

func listNumberSamples(described *schema) []sample {
	samples := append(listUnusual(0, -1, 0.5, math.MaxInt32+1, math.MaxInt64, math.MinInt64, 1e308), listInvalid("NaN", "Inf")...)
	if bound := described.Minimum; bound != nil {
		samples = append(samples, sample{int64(*bound), false}, sample{int64(*bound) - 1, true})
	}
	if bound := described.Maximum; bound != nil {
		samples = append(samples, sample{int64(*bound), false}, sample{int64(*bound) + 1, true})
	}
	return samples
}

func listTextSamples(described *schema) []sample {
	samples := append(listInvalid("a\x00b"), listUnusual(unusualTexts...)...)
	switch {
	case described.MaxGraphemes > 0:
		samples = append(samples, listInvalid(strings.Repeat("x", described.MaxGraphemes+1))...)
		samples = append(samples, listUnusual(strings.Repeat(familyEmoji, described.MaxGraphemes), buildIncompressibleText(described.MaxGraphemes))...)
	case described.MaxLength > 0:
		samples = append(samples, listInvalid(strings.Repeat("x", described.MaxLength+1))...)
	}
	return append(samples, listUnusual(strings.Repeat("x y", hugeLength/3))...)
}

// buildIncompressibleText returns graphemeCount graphemes of 40 bytes, the most that a limit admits.
// PostgreSQL compresses a repetitive value, which would hide an overflow of an index row.
func buildIncompressibleText(graphemeCount int) string {
	const firstIdeograph, ideographCount, firstMark, markCount, marksPerGrapheme = 0x20000, 0xa000, 0xe0100, 240, 9
	random := newRandom("text")
	var built strings.Builder
	for range graphemeCount {
		built.WriteRune(firstIdeograph + random.Int32N(ideographCount))
		for range marksPerGrapheme {
			built.WriteRune(firstMark + random.Int32N(markCount))
		}
	}
	return built.String()
}

// foreignIDs are rows that no caller of an input test owns.
type foreignIDs struct {
	rows   []any
	images []any
}

func createForeignIDs(f *fixture) foreignIDs {
	ids := foreignIDs{rows: []any{f.getDriver().ID, f.getEmployer().ID, f.getEmployer().Page.ID, f.getJobID()}}
	for _, purpose := range []model.MediaPurpose{model.MediaAvatar, model.MediaLicence, model.MediaLogo, model.MediaPost, model.MediaMessage} {
		ids.images = append(ids.images, f.getImageID(driver, purpose))
	}
	return ids
}

func listIDSamples(name string, foreign foreignIDs) []sample {
	samples := append(listInvalid("not-a-uuid"), listUnusual(uuid.Nil, uuid.Max)...)
	if slices.Contains([]string{"photoId", "logoId", "imageId", "screenshotId"}, name) {
		return append(samples, listInvalid(foreign.images...)...)
	}
	return append(samples, listUnusual(foreign.rows...)...)
}

// listCursorSamples returns malformed cursors, and well-formed ones with an extreme value in each member of a sort key.
func listCursorSamples() []sample {
	encode := func(key string) string { return base64.RawURLEncoding.EncodeToString([]byte(key)) }
	samples := listInvalid("!", encode("{"), encode(`{"unknown":1}`), encode(`{"n":"\u0000"}`))
	for _, key := range []string{
		`null`, `{"t":"0000-01-01T00:00:00+23:59"}`, `{"t":"9999-12-31T23:59:59.999999999-23:59"}`, `{"d":-1e308}`, `{"m":-2147483648}`,
		`{"s":-1}`, `{"s":9223372036854775807}`, `{"g":"'%","p":-9223372036854775808}`, `{"c":-1}`, `{"c":9223372036854775807}`,
		`{"a":true,"n":"\uffff"}`, `{"w":"\\"}`,
	} {
		samples = append(samples, sample{value: encode(key)})
	}
	return samples
}
