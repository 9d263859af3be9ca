package seed

import (
	"context"
	"fmt"
	"time"

	"highbeam/server/internal/business"
	"highbeam/server/internal/model"
)

type newsSample struct {
	businessName, body string
	ageHours           int
	hasImage           bool
}

var newsSamples = []newsSample{
	{"Pennine Freight", "Twelve new units arrive in March, all with night heaters and fridges.", 1, false},
	{"Pennine Freight", "Our new Daventry yard is open, with showers, a hot drinks machine and parking for 40 trailers.", 75, true},
	{"Pennine Freight", "The night-out allowance goes up to £30 from next month.", 290, false},
	{"Aire Coaches", "The summer tour programme is out: 14 new day trips to the Dales and the coast.", 28, true},
	{"Northway Parcels", "Twenty electric vans join the Wakefield depot this week. They charge overnight, so your shift starts full.", 50, false},
	{"Ridings Driver Training", "Saturday Driver CPC sessions are back. Seven hours, lunch included.", 9, false},
	{"Elbtor Spedition", "Slot booking at the container terminals is now handled by dispatch, so no more queuing at the gate.", 120, false},
}

var followerNamesByBusiness = map[string][]string{
	"Pennine Freight":         {"Amara Okafor", "Tomasz Kowal", "Priya Sandhu", "Sam Moyo", "Callum Reid", "Marek Nowak"},
	"Ridings Driver Training": {"Amara Okafor", "Priya Sandhu", "Callum Reid"},
	"Aire Coaches":            {"Joy Dlamini", "Sam Moyo"},
	"Elbtor Spedition":        {"Lena Vogt", "Marek Nowak"},
	"Trinity Line Haul":       {"Dwayne Carter"},
}

func (s *seeder) seedDirectory(ctx context.Context) error {
	for _, name := range []string{"Pennine Freight", "Aire Coaches", "Elbtor Spedition"} {
		if err := business.SetPageVerified(s.db, s.pages[name].ID, true); err != nil {
			return err
		}
	}
	for businessName, followerNames := range followerNamesByBusiness {
		for _, name := range followerNames {
			if err := s.app.Directory.FollowPage(ctx, s.users[name].ID, s.pages[businessName].ID); err != nil {
				return err
			}
		}
	}
	for index, sample := range newsSamples {
		if err := s.createNewsPost(ctx, sample, index); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createNewsPost(ctx context.Context, sample newsSample, imageVariant int) error {
	page := s.pages[sample.businessName]
	post := model.NewsPost{ID: model.NewID(), PageID: page.ID, Body: sample.body, CreatedAt: s.now.Add(-time.Duration(sample.ageHours) * time.Hour)}
	if sample.hasImage {
		image, err := DrawRoadScene(imageVariant)
		if err != nil {
			return err
		}
		if post.ImageID, err = s.storeImage(ctx, page.OwnerID, model.MediaPost, image); err != nil {
			return err
		}
	}
	if err := s.db.Create(&post).Error; err != nil {
		return fmt.Errorf("create news post of %s: %w", page.Name, err)
	}
	return nil
}
