package seed

import (
	"context"

	"highbeam/server/internal/business"
	"highbeam/server/internal/model"
)

type employerSample struct {
	ownerName, businessName, city, country string
	category                               model.BusinessCategory
	description                            string
}

var employerSamples = []employerSample{
	{"Helen Marsh", "Pennine Freight", "Leeds", "GB", "logistics", "Family-run haulier with 60 units, trunking between Yorkshire and the Midlands since 1987. Drivers keep their own truck."},
	{"Owen Pryce", "Aire Coaches", "Bradford", "GB", "bus", "Day tours, school contracts and private hire across the north of England, with a fleet under five years old."},
	{"Nadia Hussain", "Northway Parcels", "Wakefield", "GB", "fleet", "Next-day parcels for West Yorkshire. Routes are planned the night before and vans are loaded for you."},
	{"Gareth Lowe", "Ridings Driver Training", "York", "GB", "school", "Class 1, Class 2 and Driver CPC courses, on our own test pad."},
	{"Jonas Brandt", "Elbtor Spedition", "Hamburg", "DE", "logistics", "Container transport between the Port of Hamburg and customers across northern Germany."},
	{"Kayla Whitfield", "Trinity Line Haul", "Dallas", "US", "fleet", "Regional dry van and tanker carrier. Most drivers are home every weekend."},
	{"Mick Doyle", "Wattle Diesel Repairs", "Brisbane", "AU", "repair", "Round-the-clock workshop and breakdown service for trucks and trailers."},
	{"Renata Alves", "Rota Paulista", "Sao Paulo", "BR", "ride_hailing", "Executive cars and airport transfers across Greater São Paulo."},
}

func (s *seeder) seedEmployers(ctx context.Context) error {
	for _, sample := range employerSamples {
		if err := s.createEmployer(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createEmployer(ctx context.Context, sample employerSample) error {
	homeCity := getCity(sample.city, sample.country)
	owner, err := s.createUser(sample.ownerName, model.RoleEmployer, homeCity)
	if err != nil {
		return err
	}
	logo, err := DrawLogo(sample.businessName)
	if err != nil {
		return err
	}
	page := model.BusinessPage{
		ID: model.NewID(), OwnerID: owner.ID, Name: sample.businessName, Category: sample.category,
		Description: sample.description, CityID: homeCity.ID, Website: "https://example.com", CreatedAt: owner.CreatedAt,
	}
	if page.LogoID, err = s.storeImage(ctx, owner.ID, model.MediaLogo, logo); err != nil {
		return err
	}
	if err := business.CreatePage(s.db, &page); err != nil {
		return err
	}
	s.pages[page.Name] = page
	return nil
}
