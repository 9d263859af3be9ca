package licence

import (
	"context"
	"net/http"

	"highbeam/server/internal/access"
	"highbeam/server/internal/city"
	"highbeam/server/internal/httpapi"
)

type catalogueInput struct {
	CityID int32 `query:"cityId" required:"true"`
}

// RegisterRoutes serves the licence catalogue.
func RegisterRoutes(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getLicenceCatalogue", Method: http.MethodGet, Path: "/licence-catalogue",
		Summary: "List the licence classes and credentials issued in a city",
		Tags:    []string{"LicenceCatalogue"}, Audience: access.SignedIn,
	}, func(_ context.Context, input *catalogueInput) (*httpapi.Response[LicenceCatalogue], error) {
		issuingCity, err := city.Validate("cityId", input.CityID)
		if err != nil {
			return nil, err
		}
		return httpapi.Respond(GetCatalogue(issuingCity), nil)
	})
}
