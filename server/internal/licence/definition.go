package licence

import "slices"

// definition is a class or credential within one jurisdiction.
type definition struct {
	code        string
	label       string
	description string
	// implies lists the codes whose requirements a holder also meets directly.
	implies []string
}

// combination is an implication that needs every code in held.
type combination struct {
	held    []string
	implies string
}

// table holds a jurisdiction's classes or its credentials, in display order.
type table struct {
	definitions  []definition
	combinations []combination
}

func define(code, label, description string, implies ...string) definition {
	return definition{code: code, label: label, description: description, implies: implies}
}

func newTable(definitions ...definition) table {
	return table{definitions: definitions}
}

func (t table) findDefinition(code string) (definition, bool) {
	index := slices.IndexFunc(t.definitions, func(candidate definition) bool { return candidate.code == code })
	if index < 0 {
		return definition{}, false
	}
	return t.definitions[index], true
}
