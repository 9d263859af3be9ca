package licence

import (
	"cmp"
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/httpapi"
)

type catalogueInput struct {
	CityID       int32  `query:"cityId" required:"true"`
	Jurisdiction string `query:"jurisdiction" maxLength:"5" doc:"A country code, EU or CA-ON. It overrides the jurisdiction of cityId."`
}

// RegisterRoutes serves the licence catalogue.
func RegisterRoutes(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getLicenceCatalogue", Method: http.MethodGet, Path: "/licence-catalogue",
		Summary: "List the licence classes and credentials issued in a city or a jurisdiction",
		Tags:    []string{"LicenceCatalogue"}, Audience: access.SignedIn,
	}, handleGetCatalogue)
}

func handleGetCatalogue(_ context.Context, input *catalogueInput) (*httpapi.Response[LicenceCatalogue], error) {
	issuingCity, err := city.Validate("cityId", input.CityID)
	if err != nil {
		return nil, err
	}
	jurisdiction, err := parseJurisdiction("jurisdiction", cmp.Or(input.Jurisdiction, GetJurisdiction(issuingCity)))
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(GetCatalogue(jurisdiction), nil)
}
