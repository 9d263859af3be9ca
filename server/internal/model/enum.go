package model

import (
	"github.com/danielgtaylor/huma/v2"
)

// BuildEnumSchema registers a string enum under name in the OpenAPI file and returns a reference to it.
// An enum type calls it from its Schema method, so its values are listed once.
func BuildEnumSchema[Value ~string](registry huma.Registry, name string, values ...Value) *huma.Schema {
	if _, isRegistered := registry.Map()[name]; !isRegistered {
		schema := &huma.Schema{Type: huma.TypeString}
		for _, value := range values {
			schema.Enum = append(schema.Enum, string(value))
		}
		schema.PrecomputeMessages()
		registry.Map()[name] = schema
	}
	return &huma.Schema{Ref: "#/components/schemas/" + name}
}

// JobType is the form of employment that a job offers or a hire-me card asks for.
type JobType string

// Schema implements huma.SchemaProvider.
func (JobType) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "JobType", "full_time", "part_time", "contract", "gig")
}

// VehicleType is a kind of vehicle that a job uses or a driver has driven.
type VehicleType string

// Schema implements huma.SchemaProvider.
func (VehicleType) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "VehicleType", "car", "van", "rigid_truck", "articulated_truck",
		"tanker", "tipper", "bus", "coach", "minibus", "taxi", "motorcycle", "forklift", "other")
}

// BusinessCategory is a business page's section of the directory.
type BusinessCategory string

// Schema implements huma.SchemaProvider.
func (BusinessCategory) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "BusinessCategory",
		"fleet", "logistics", "ride_hailing", "bus", "school", "repair", "other")
}

// Schema implements huma.SchemaProvider.
func (Role) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "Role", RoleDriver, RoleEmployer, RoleAdmin)
}
