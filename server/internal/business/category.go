package business

import "highbeam/server/internal/model"

// categoryLabels match the app's constants/labels.ts.
var categoryLabels = map[model.BusinessCategory]string{
	"fleet": "Fleet", "logistics": "Logistics", "ride_hailing": "Ride-hailing", "bus": "Bus and coach",
	"school": "Driving school", "repair": "Repair", "other": "Other",
}
