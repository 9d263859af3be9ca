package licence

import (
	"slices"
	"strings"
)

// MatchResult says whether held codes meet one requirement.
type MatchResult string

// The results of MatchClass and MatchCredential.
const (
	Met    MatchResult = "met"
	NotMet MatchResult = "not_met"
	// OtherJurisdiction means that every held code was issued in another
	// country than the required one, so the two cannot be compared.
	OtherJurisdiction MatchResult = "other_jurisdiction"
	// OtherProvince is OtherJurisdiction within one country, such as Ontario against Alberta.
	OtherProvince MatchResult = "other_province"
)

// ExpandClasses returns held followed by every class that it implies, transitively.
func ExpandClasses(held []string) []string {
	return expandCodes(classTables, held)
}

// ExpandCredentials returns held followed by every credential that it implies.
func ExpandCredentials(held []string) []string {
	return expandCodes(credentialTables, held)
}

// ListCredentialsMeeting returns each credential that meets required, required included.
func ListCredentialsMeeting(required string) []string {
	jurisdiction, _ := splitCode(required)
	codes := []string{required}
	for _, code := range listCodes(credentialTables, jurisdiction) {
		if MatchCredential([]string{code}, required) == Met {
			codes = appendUnique(codes, code)
		}
	}
	return codes
}

// MatchClass compares held classes with one required class.
func MatchClass(held []string, required string) MatchResult {
	return matchCodes(classTables, held, required)
}

// MatchCredential compares held credentials with one required credential.
func MatchCredential(held []string, required string) MatchResult {
	return matchCodes(credentialTables, held, required)
}

func expandCodes(tables map[string]table, held []string) []string {
	expanded := appendUnique([]string{}, held...)
	// expanded is also the work queue, so its length is read on every iteration.
	for index := 0; index < len(expanded); index++ {
		jurisdiction, localCode := splitCode(expanded[index])
		found, _ := tables[jurisdiction].findDefinition(localCode)
		for _, implied := range found.implies {
			expanded = appendUnique(expanded, joinCode(jurisdiction, implied))
		}
		isMissing := func(code string) bool { return !slices.Contains(expanded, joinCode(jurisdiction, code)) }
		for _, rule := range tables[jurisdiction].combinations {
			if !slices.ContainsFunc(rule.held, isMissing) {
				expanded = appendUnique(expanded, joinCode(jurisdiction, rule.implies))
			}
		}
	}
	return expanded
}

func matchCodes(tables map[string]table, held []string, required string) MatchResult {
	if slices.Contains(expandCodes(tables, held), required) {
		return Met
	}
	requiredJurisdiction, _ := splitCode(required)
	isComparable := func(code string) bool {
		jurisdiction, _ := splitCode(code)
		return jurisdiction == requiredJurisdiction
	}
	if len(held) == 0 || slices.ContainsFunc(held, isComparable) {
		return NotMet
	}
	if slices.ContainsFunc(held, func(code string) bool { return getCountry(code) == getCountry(required) }) {
		return OtherProvince
	}
	return OtherJurisdiction
}

// getCountry returns the jurisdiction of code without its province: "CA" for "CA-ON:A".
func getCountry(code string) string {
	jurisdiction, _ := splitCode(code)
	country, _, _ := strings.Cut(jurisdiction, "-")
	return country
}

func appendUnique(codes []string, additions ...string) []string {
	for _, code := range additions {
		if !slices.Contains(codes, code) {
			codes = append(codes, code)
		}
	}
	return codes
}
