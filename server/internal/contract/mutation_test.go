package contract

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
)

// combinationCount is the number of seeded requests that change several fields at once, for each operation.
const combinationCount = 8

// omitted is the sample value that removes a field.
type omitted struct{}

// edit sets one parameter, or the body member at path.
type edit struct {
	sample
	path        []string
	isParameter bool
}

// mutation turns a valid request into an unusual one.
type mutation []edit

func newRandom(seed string) *rand.Rand {
	return rand.New(rand.NewChaCha8(sha256.Sum256([]byte(seed))))
}

// listMutations returns each edit alone, each cursor under each sort order, and seeded combinations of the valid edits.
func listMutations(seed string, edits []edit) (mutations []mutation) {
	combinable := slices.DeleteFunc(slices.Clone(edits), func(e edit) bool { return e.isInvalid })
	for _, single := range edits {
		mutations = append(mutations, mutation{single})
	}
	for _, order := range combinable {
		for _, cursor := range combinable {
			if order.path[0] == "sort" && cursor.path[0] == "cursor" {
				mutations = append(mutations, mutation{order, cursor})
			}
		}
	}
	if hasSeveralFields := slices.ContainsFunc(combinable, func(e edit) bool { return e.path[0] != combinable[0].path[0] }); hasSeveralFields {
		random := newRandom(seed)
		pickEdit := func() edit { return combinable[random.IntN(len(combinable))] }
		for range combinationCount {
			mutations = append(mutations, mutation{pickEdit(), pickEdit(), pickEdit()})
		}
	}
	return mutations
}

func (o operation) listEdits(foreign foreignIDs) (edits []edit) {
	for _, described := range o.Parameters {
		samples := listSamples(described.Name, described.Schema, foreign)
		samples = append(samples, listInvalid("\xff")...)
		if described.In == "query" {
			samples = append(samples, sample{omitted{}, described.Required})
		}
		for _, value := range samples {
			// A longer request line is refused before routing, and an empty segment selects another route.
			formatted := formatParameter(value.value)
			if len(formatted) <= hugeLength && (formatted != "" || described.In == "query") {
				edits = append(edits, edit{value, []string{described.Name}, true})
			}
		}
	}
	for _, body := range o.RequestBody.Content {
		edits = append(edits, listMemberEdits(body.Schema, nil, foreign)...)
	}
	return edits
}

func listMemberEdits(described *schema, parentPath []string, foreign foreignIDs) []edit {
	described = described.resolve()
	var edits []edit
	for _, name := range described.listPropertyNames() {
		member, path := described.Properties[name].resolve(), append(slices.Clip(parentPath), name)
		if member.Format == "binary" {
			continue
		}
		isRequired := slices.Contains(described.Required, name)
		samples := []sample{{omitted{}, isRequired}, {nil, isRequired && member.Type != ""}, {[]any{object{}}, member.Type != ""}}
		if member.Properties != nil {
			edits = append(edits, listMemberEdits(member, path, foreign)...)
		} else {
			samples = append(samples, listSamples(name, member, foreign)...)
		}
		for _, value := range samples {
			edits = append(edits, edit{sample: value, path: path})
		}
	}
	return edits
}

func (m mutation) apply(valid request) request {
	for _, change := range m {
		if change.isParameter {
			valid.parameters = setMember(valid.parameters, change.path, change.value)
		} else {
			valid.body = setMember(valid.body, change.path, change.value)
		}
	}
	return valid
}

// setMember returns a changed copy of original.
func setMember(original object, path []string, value any) object {
	changed := object{}
	maps.Copy(changed, original)
	if len(path) > 1 {
		child, _ := changed[path[0]].(object)
		value = setMember(child, path[1:], value)
	}
	changed[path[0]] = value
	if _, isOmitted := value.(omitted); isOmitted {
		delete(changed, path[0])
	}
	return changed
}

func (m mutation) isInvalid() bool {
	return slices.ContainsFunc(m, func(e edit) bool { return e.isInvalid })
}

func (m mutation) String() string {
	labels := make([]string, len(m))
	for index, change := range m {
		labels[index] = fmt.Sprintf("%s=%.60q", strings.Join(change.path, "."), fmt.Sprint(change.value))
	}
	return strings.Join(labels, " ")
}
