package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"highbeam/server/internal/auth"
)

func TestParseDestination_AcceptsUsualSpellings(t *testing.T) {
	expectedByContact := map[auth.Contact]auth.Destination{
		{Email: " Name@Example.COM "}:              "name@example.com",
		{Email: "Amara <name@example.com>"}:        "name@example.com",
		{Email: "name＠example.com"}:                "name@example.com",
		{Email: "name@münchen.example"}:            "name@xn--mnchen-3ya.example",
		{Phone: "07700 900123", Country: "GB"}:     "+447700900123",
		{Phone: "07700-900-123", Country: "gb"}:    "+447700900123",
		{Phone: "+44 (0)7700 900123"}:              "+447700900123",
		{Phone: "\u202a+44\u202f7700900123\u202c"}: "+447700900123",
		{Phone: "0044 7700 900123", Country: "DE"}: "+447700900123",
		{Phone: "٠٧٧٠٠٩٠٠١٢٣", Country: "GB"}:      "+447700900123",
		{Phone: "०७७००९००१२३", Country: "GB"}:      "+447700900123",
	}
	for contact, expected := range expectedByContact {
		actual, err := contact.ParseDestination()

		require.NoError(t, err, contact)
		assert.Equal(t, expected, actual, contact)
	}
}

func TestParseDestination_RejectsInvalidContacts(t *testing.T) {
	for _, contact := range []auth.Contact{
		{},
		{Email: "name@example.com", Phone: "+447700900123"},
		{Email: "name@example"},
		{Email: "name example.com"},
		{Email: `"a b"@example.com`},
		{Email: "name@example.com\nBcc: other@example.com"},
		{Phone: "555 0123", Country: "US"},
		{Phone: "07700 900123"},
	} {
		_, err := contact.ParseDestination()

		assert.Error(t, err, contact)
	}
}

func TestParseDestination_IgnoresPhoneSeparators(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var typed strings.Builder
		for _, digit := range "07700900123" {
			typed.WriteString(string(digit) + rapid.SampledFrom([]string{"", " ", "-", ".", "\u00a0"}).Draw(t, "separator"))
		}

		actual, err := auth.Contact{Phone: typed.String(), Country: "GB"}.ParseDestination()

		require.NoError(t, err)
		assert.Equal(t, auth.Destination("+447700900123"), actual)
	})
}

func FuzzParseEmail(f *testing.F) {
	for _, seed := range []string{"name@example.com", "A <b@c.de>", "a@b@c.de", `"a"@b.cd`, "é@é.fr"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if destination, err := auth.ParseEmail(input); err == nil {
			assert.NotContains(t, destination, "\n")
			assert.Equal(t, 1, strings.Count(string(destination), "@"))
		}
	})
}
