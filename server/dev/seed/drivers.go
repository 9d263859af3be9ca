package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
)

type driverSample struct {
	name, city, country, headline string
	years                         int
	classes, vehicleTypes         []string
	isVerified                    bool
}

var driverSamples = []driverSample{
	{"Amara Okafor", "Leeds", "GB", "Class 1 driver, fridge and ADR", 11, []string{"GB:CE"}, []string{"articulated_truck", "tanker"}, true},
	{"Tomasz Kowal", "Wakefield", "GB", "Tramper, curtainsiders and containers", 6, []string{"GB:CE"}, []string{"articulated_truck"}, true},
	{"Priya Sandhu", "Bradford", "GB", "New pass Class 1 driver", 1, []string{"GB:CE"}, []string{"articulated_truck", "van"}, false},
	{"Sam Moyo", "York", "GB", "Trunker and shunter, nights preferred", 15, []string{"GB:CE"}, []string{"articulated_truck", "tipper"}, true},
	{"Joy Dlamini", "Leeds", "GB", "Coach driver, tours and school runs", 8, []string{"GB:D"}, []string{"coach", "bus"}, true},
	{"Callum Reid", "Manchester", "GB", "Multi-drop and 7.5 t deliveries", 3, []string{"GB:C1"}, []string{"van", "rigid_truck"}, false},
	{"Lena Vogt", "Hamburg", "DE", "Container driver, port and long haul", 9, []string{"EU:CE"}, []string{"articulated_truck"}, true},
	{"Marek Nowak", "Poznan", "PL", "International fridge work", 14, []string{"EU:CE"}, []string{"articulated_truck"}, true},
	{"Dwayne Carter", "Dallas", "US", "OTR driver, a million safe miles", 12, []string{"US:A"}, []string{"articulated_truck", "tanker"}, true},
	{"Rosa Jiménez", "Fort Worth", "US", "Transit and school bus operator", 5, []string{"US:B"}, []string{"bus"}, false},
	{"Jack Tennant", "Brisbane", "AU", "Linehaul, B-doubles", 18, []string{"AU:MC"}, []string{"articulated_truck"}, true},
	{"Thabo Nkosi", "Durban", "ZA", "Long-distance superlink driver", 7, []string{"ZA:EC"}, []string{"articulated_truck"}, true},
}

func (s *seeder) seedDrivers(ctx context.Context) error {
	for index, sample := range driverSamples {
		if err := s.createDriver(ctx, sample, fmt.Sprintf("SPEC%06d", 418207+index*7919)); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createDriver(ctx context.Context, sample driverSample, licenceNumber string) error {
	user, err := s.createUser(sample.name, model.RoleDriver, getCity(sample.city, sample.country))
	if err != nil {
		return err
	}
	profile := model.DriverProfile{
		UserID: user.ID, Headline: sample.headline, YearsExperience: sample.years, VehicleTypes: sample.vehicleTypes,
		LicenceClasses: sample.classes, LicenceNumber: licenceNumber, LicenceExpiry: s.getDate(400 + 50*sample.years),
		Verification: model.VerificationPending,
	}
	if sample.isVerified {
		profile.Verification = model.VerificationVerified
		if err := s.db.Model(&user).Update("verified_until", profile.LicenceExpiry).Error; err != nil {
			return fmt.Errorf("verify %s: %w", sample.name, err)
		}
	}
	var classLabels []string
	for _, class := range licence.DescribeClasses(sample.classes) {
		classLabels = append(classLabels, class.Label)
	}
	photo, err := DrawLicenceCard(sample.name, licenceNumber, strings.Join(classLabels, ", "), profile.LicenceExpiry.GetStart(time.UTC))
	if err != nil {
		return err
	}
	if profile.LicencePhotoID, err = s.storeImage(ctx, user.ID, model.MediaLicence, photo); err != nil {
		return err
	}
	return s.db.Create(&profile).Error
}
