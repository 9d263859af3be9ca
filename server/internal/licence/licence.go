// Package licence is the catalogue of licence classes and credentials, and the
// rules by which one meets a requirement for another.
//
// A code carries its jurisdiction ("GB:CE"), because "C" is a car in Australia
// and a lorry in GB. A country outside the catalogue takes free text ("BR:E").
package licence

// LicenceClass is a category of vehicle that a licence covers.
type LicenceClass struct { //nolint:revive // The type name is the OpenAPI schema name.
	Code        string `json:"code" example:"GB:CE"`
	Label       string `json:"label" example:"C+E"`
	Description string `json:"description,omitempty" example:"Class 1: articulated lorry"`
}

// Credential is an endorsement, card or permit held in addition to a class.
type Credential LicenceClass

// LicenceCatalogue lists what one jurisdiction issues.
type LicenceCatalogue struct { //nolint:revive // The type name is the OpenAPI schema name.
	Jurisdiction      string         `json:"jurisdiction" doc:"Prefix of every code" example:"GB"`
	IsFreeText        bool           `json:"isFreeText" doc:"The lists are empty, and a code is jurisdiction:text"`
	MaxFreeTextLength int            `json:"maxFreeTextLength" doc:"In graphemes"`
	Classes           []LicenceClass `json:"classes"`
	Credentials       []Credential   `json:"credentials"`
}

// GetCatalogue returns the classes and credentials that jurisdiction issues.
func GetCatalogue(jurisdiction string) LicenceCatalogue {
	_, isCatalogued := classTables[jurisdiction]
	return LicenceCatalogue{
		Jurisdiction:      jurisdiction,
		IsFreeText:        !isCatalogued,
		MaxFreeTextLength: maxFreeTextLength,
		Classes:           DescribeClasses(listCodes(classTables, jurisdiction)),
		Credentials:       DescribeCredentials(listCodes(credentialTables, jurisdiction)),
	}
}

// DescribeClasses labels stored class codes, in the same order.
func DescribeClasses(codes []string) []LicenceClass {
	return describeCodes[LicenceClass](classTables, codes)
}

// DescribeCredentials labels stored credential codes, in the same order.
func DescribeCredentials(codes []string) []Credential {
	return describeCodes[Credential](credentialTables, codes)
}

func describeCodes[Described LicenceClass | Credential](tables map[string]table, codes []string) []Described {
	described := make([]Described, len(codes))
	for index, code := range codes {
		jurisdiction, localCode := splitCode(code)
		found, exists := tables[jurisdiction].findDefinition(localCode)
		if !exists {
			found.label = localCode
		}
		described[index] = Described(LicenceClass{Code: code, Label: found.label, Description: found.description})
	}
	return described
}

func listCodes(tables map[string]table, jurisdiction string) []string {
	var codes []string
	for _, defined := range tables[jurisdiction].definitions {
		codes = append(codes, joinCode(jurisdiction, defined.code))
	}
	return codes
}
