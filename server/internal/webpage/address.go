package webpage

import "regexp"

var addressPartPattern = regexp.MustCompile(`[@./]*[^@./]*`)

// splitAddress splits an email or web address before each run of separators, where a line may break.
func splitAddress(address string) []string {
	return addressPartPattern.FindAllString(address, -1)
}
