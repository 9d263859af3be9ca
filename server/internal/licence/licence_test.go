package licence

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/city"
)

func TestGetJurisdiction(t *testing.T) {
	for name, testCase := range map[string]struct {
		cityID   int32
		expected string
	}{
		"Leeds":     {2644688, "GB"},
		"Berlin":    {2950159, "EU"},
		"Oslo":      {3143244, "EU"},
		"Zürich":    {2657896, "CH"},
		"Toronto":   {6167865, "CA-ON"},
		"Calgary":   {5913490, "CA"},
		"São Paulo": {3448439, "BR"},
	} {
		assert.Equal(t, testCase.expected, GetJurisdiction(city.Get(testCase.cityID)), name)
	}
}

func TestGetCatalogue_TakesFreeTextOutsideCatalogue(t *testing.T) {
	catalogue := GetCatalogue("BR")

	assert.True(t, catalogue.IsFreeText)
	assert.Empty(t, catalogue.Classes)
}

func TestTables_CoverSameJurisdictions(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(classTables)), slices.Sorted(maps.Keys(credentialTables)))
}

func TestDescribeClasses_LabelsCatalogueCodesAndFreeText(t *testing.T) {
	assert.Equal(t, []LicenceClass{
		{Code: "GB:CE", Label: "C+E", Description: "Class 1: articulated lorry"},
		{Code: "BR:E: CARRETA", Label: "E: CARRETA"},
	}, DescribeClasses([]string{"GB:CE", "BR:E: CARRETA"}))
}

func TestNormalizeClasses_ReturnsStoredFormWithoutDuplicates(t *testing.T) {
	codes, err := NormalizeClasses("classes", []string{"gb:ce", "GB: CE", "DE:C1", "ca-on:a", "BR:  categoria   e "})

	require.NoError(t, err)
	assert.Equal(t, []string{"GB:CE", "EU:C1", "CA-ON:A", "BR:CATEGORIA E"}, codes)
}

func TestNormalizeClasses_RejectsBadCodes(t *testing.T) {
	for name, testCase := range map[string]struct {
		codes        []string
		expectedCode string
	}{
		"no jurisdiction":      {[]string{"CE"}, "invalid"},
		"unknown jurisdiction": {[]string{"ZZ:CE"}, "invalid"},
		"unknown class":        {[]string{"GB:HC"}, "invalid"},
		"credential":           {[]string{"GB:CPC"}, "invalid"},
		"blank free text":      {[]string{"BR: "}, "invalid"},
		"long free text":       {[]string{"BR:" + strings.Repeat("x", maxFreeTextLength+1)}, "too_long"},
		"oversized grapheme":   {[]string{"BR:x" + strings.Repeat("\u0301", maxFreeTextBytes)}, "too_long"},
		"too many codes":       {slices.Repeat([]string{"GB:B"}, maxCodeCount+1), "too_long"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := NormalizeClasses("licence.classes", testCase.codes)

			var appError *apperror.Error
			require.ErrorAs(t, err, &appError)
			assert.Equal(t, "licence.classes", appError.Fields[0].Field)
			assert.Equal(t, testCase.expectedCode, appError.Fields[0].Code)
		})
	}
}

func TestNormalizeCredentials_AcceptsCredential(t *testing.T) {
	codes, err := NormalizeCredentials("credentials", []string{"gb:cpc"})

	require.NoError(t, err)
	assert.Equal(t, []string{"GB:CPC"}, codes)
}

func TestNormalizeClasses_IsIdempotent(t *testing.T) {
	freeTextCodes := rapid.StringMatching(`(br|JP): ?\pL[\pL\pN +:]{0,8}`)
	rapid.Check(t, func(t *rapid.T) {
		code := rapid.OneOf(rapid.SampledFrom(listAllClasses()), freeTextCodes).Draw(t, "code")
		stored, err := NormalizeClasses("classes", []string{code})
		require.NoError(t, err)

		repeated, err := NormalizeClasses("classes", stored)

		require.NoError(t, err)
		assert.Equal(t, stored, repeated)
	})
}
