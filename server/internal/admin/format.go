package admin

import (
	"cmp"
	"html/template"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
	"highbeam/server/internal/text"
	"highbeam/server/internal/webpage"
)

const (
	dateLayout       = "2 Jan 2006"
	dayDuration      = 24 * time.Hour
	previewGraphemes = 90
)

var templateFuncs = template.FuncMap{
	"formatAge":       formatAge,
	"formatTime":      func(instant time.Time) string { return instant.UTC().Format(dateLayout + ", 15:04 UTC") },
	"formatDay":       func(instant time.Time) string { return instant.UTC().Format(dateLayout) },
	"formatDate":      func(date model.Date) string { return date.GetStart(time.UTC).Format(dateLayout) },
	"formatCount":     formatCount,
	"formatNumber":    formatNumber,
	"formatCity":      formatCity,
	"formatClasses":   formatClasses,
	"formatEnum":      webpage.FormatEnum,
	"formatPreview":   func(value string) string { return text.Truncate(text.CollapseSpaces(value), previewGraphemes) },
	"getName":         getName,
	"getThumbnailURL": summary.BuildThumbnailURL,
	"hasUser":         func(user model.User) bool { return user.ID != uuid.Nil },
	"newTextArea":     newTextArea,
}

// textArea is the dot of the "textarea" partial.
type textArea struct{ Name, Label, Value, Error string }

func newTextArea(data pageData, name, label, value string) textArea {
	return textArea{Name: name, Label: label, Value: value, Error: data.Errors[name]}
}

// formatAge returns the time from instant to now in its largest unit, such as "3 h".
func formatAge(now, instant time.Time) string {
	switch age := now.Sub(instant); {
	case age < time.Hour:
		return strconv.Itoa(max(1, int(age.Minutes()))) + " min"
	case age < 2*dayDuration:
		return strconv.Itoa(int(age.Hours())) + " h"
	default:
		return strconv.Itoa(int(age/dayDuration)) + " days"
	}
}

func formatNumber(value int) string {
	return message.NewPrinter(language.English).Sprint(value)
}

func formatCount(count int) string {
	if count > maxCount {
		return formatNumber(maxCount) + "+"
	}
	return formatNumber(count)
}

func formatCity(cityID int32) string {
	found := city.Get(cityID)
	return found.Name + ", " + found.Country
}

func formatClasses(codes []string) string {
	var labels []string
	for _, class := range licence.DescribeClasses(codes) {
		labels = append(labels, class.Label)
	}
	return strings.Join(labels, ", ")
}

func getName(user model.User) string {
	return cmp.Or(summary.BuildUser(user, time.Time{}).DisplayName, "New account")
}
