package webpage

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"
)

// iconsJSON maps names of Material Design Icons (Apache License 2.0) to 24 x 24 SVG path data.
//
//go:embed icons.json
var iconsJSON []byte

var loadIconPaths = sync.OnceValues(func() (map[string]string, error) {
	var pathsByName map[string]string
	err := json.Unmarshal(iconsJSON, &pathsByName)
	return pathsByName, err
})

func getIconPath(name string) (string, error) {
	pathsByName, err := loadIconPaths()
	if err != nil {
		return "", fmt.Errorf("parse icons.json: %w", err)
	}
	pathData, isDefined := pathsByName[name]
	if !isDefined {
		return "", fmt.Errorf("icon %q is not in icons.json", name)
	}
	return pathData, nil
}
