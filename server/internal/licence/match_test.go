package licence

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func listAllClasses() []string {
	var codes []string
	for jurisdiction := range classTables {
		codes = append(codes, listCodes(classTables, jurisdiction)...)
	}
	slices.Sort(codes)
	return codes
}

func TestMatchClass(t *testing.T) {
	for _, testCase := range []struct {
		held, required string
		expected       MatchResult
	}{
		{"US:A", "US:B", Met},
		{"US:A", "US:NON_CDL", Met},
		{"GB:CE", "GB:C1", Met},
		{"GB:CE", "GB:D", NotMet},
		{"GB:CE", "GB:DE", NotMet},
		{"GB:CE GB:D", "GB:DE", Met},
		{"EU:D EU:CE", "EU:D1E", Met},
		{"EU:CE GB:D", "GB:DE", NotMet},
		{"EU:B", "EU:BE", NotMet},
		{"GB:B", "GB:BE", Met},
		{"AU:HC", "AU:MC", NotMet},
		{"AU:C", "GB:C", OtherJurisdiction},
		{"AU:MC GB:B", "GB:C", NotMet},
		{"CA:1", "CA:4", Met},
		{"CA:1", "CA-ON:A", OtherProvince},
		{"CA-ON:A", "CA:1", OtherProvince},
		{"US:A", "CA-ON:A", OtherJurisdiction},
		{"CA-ON:B", "CA-ON:D", Met},
		{"CA-ON:A", "CA-ON:C", NotMet},
		{"NZ:5", "NZ:1", Met},
		{"IN:TRANSPORT", "IN:LMV", Met},
		{"PK:HTV", "PK:LTV", NotMet},
		{"ZA:EC", "ZA:EB", Met},
		{"BR:E", "BR:E", Met},
		{"BR:D", "BR:E", NotMet},
		{"", "GB:B", NotMet},
	} {
		t.Run(testCase.held+" for "+testCase.required, func(t *testing.T) {
			assert.Equal(t, testCase.expected, MatchClass(strings.Fields(testCase.held), testCase.required))
		})
	}
}

func TestMatchCredential_IsNotMetByClass(t *testing.T) {
	assert.Equal(t, NotMet, MatchCredential([]string{"US:A"}, "US:P"))
}

func TestExpandCredentials_AddsHazmatAndTankerForX(t *testing.T) {
	assert.Equal(t, []string{"US:X", "US:H", "US:N"}, ExpandCredentials([]string{"US:X"}))
}

func TestListCredentialsMeeting_IncludesCombinedEndorsement(t *testing.T) {
	assert.ElementsMatch(t, []string{"US:H", "US:X"}, ListCredentialsMeeting("US:H"))
}

func TestExpandClasses_IsClosedUnderImplication(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expanded := ExpandClasses(rapid.SliceOf(rapid.SampledFrom(listAllClasses())).Draw(t, "held"))

		assert.ElementsMatch(t, expanded, ExpandClasses(expanded))
	})
}

func TestClassTables_ImplyOnlyDefinedCodes(t *testing.T) {
	assert.ElementsMatch(t, listAllClasses(), ExpandClasses(listAllClasses()))
}
