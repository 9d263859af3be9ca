package webpage

import (
	"cmp"
	"fmt"
	"strings"

	"highbeam/server/internal/model"
)

// irregularVehicleLabels holds the vehicle types whose label is not the result of FormatEnum.
var irregularVehicleLabels = map[model.VehicleType]string{
	"rigid_truck": "Rigid lorry", "articulated_truck": "Articulated lorry", "other": "Other vehicle",
}

// FormatEnum turns a value such as ride_hailing, which must not be empty, into "Ride hailing".
func FormatEnum(value any) string {
	words := strings.ReplaceAll(fmt.Sprint(value), "_", " ")
	return strings.ToUpper(words[:1]) + words[1:]
}

// GetVehicleLabel returns the user-facing name of vehicleType.
func GetVehicleLabel(vehicleType model.VehicleType) string {
	return cmp.Or(irregularVehicleLabels[vehicleType], FormatEnum(vehicleType))
}
