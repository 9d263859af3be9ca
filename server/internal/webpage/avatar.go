package webpage

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/clipperhouse/uax29/v2/graphemes"
)

// avatarColorCount is the number of .avatar-color-N classes in components.css.
const avatarColorCount = 7

// avatar is the dot of the "avatar" template. Its initials and colour match the app's Avatar.
type avatar struct {
	Initials   string
	ColorIndex int
	ImageURL   string
	Classes    string
}

func newAvatar(id fmt.Stringer, name, imageURL string, classes ...string) avatar {
	checksum := 0
	for _, character := range id.String() {
		checksum += int(character)
	}
	return avatar{
		Initials:   getInitials(name),
		ColorIndex: checksum % avatarColorCount,
		ImageURL:   imageURL,
		Classes:    strings.Join(classes, " "),
	}
}

// getInitials returns the first grapheme of the first and last word of name, in upper case.
func getInitials(name string) string {
	var initials []string
	for word := range strings.FieldsSeq(name) {
		if iterator := graphemes.FromString(strings.TrimLeftFunc(word, unicode.IsPunct)); iterator.Next() {
			initials = append(initials, iterator.Value())
		}
	}
	if len(initials) > 2 {
		initials = []string{initials[0], initials[len(initials)-1]}
	}
	return strings.ToUpper(strings.Join(initials, ""))
}
