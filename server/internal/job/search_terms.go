package job

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"highbeam/server/internal/city"
	"highbeam/server/internal/licence"
	"highbeam/server/internal/model"
	"highbeam/server/internal/text"
)

// vehicleKeywords holds the words that drivers use for a vehicle type, where they differ from its value.
var vehicleKeywords = map[model.VehicleType]string{
	"rigid_truck":       "rigid truck lorry HGV LGV",
	"articulated_truck": "articulated truck lorry HGV LGV semi",
	"other":             "",
}

// RefreshSearchTerms makes the open jobs of page searchable by the page's current name.
// Any other job gets its terms when it is next saved.
func RefreshSearchTerms(tx *gorm.DB, page model.BusinessPage) error {
	var jobs []model.Job
	if err := tx.Find(&jobs, "page_id = ? AND status = 'open'", page.ID).Error; err != nil {
		return fmt.Errorf("list jobs of page %s: %w", page.ID, err)
	}
	for _, job := range jobs {
		SetDerivedFields(&job, page.Name)
		if err := tx.Model(&job).Update("search_words", job.SearchWords).Error; err != nil {
			return fmt.Errorf("update search terms of job %s: %w", job.ID, err)
		}
	}
	return IndexWords(tx, text.ListSearchWords(page.Name))
}

// listSearchWords returns the words of the job's keywords, and the body terms of its description.
func listSearchWords(job model.Job, businessName string) []string {
	vehicle, hasKeywords := vehicleKeywords[job.VehicleType]
	if !hasKeywords {
		vehicle = string(job.VehicleType)
	}
	keywords := []string{job.Title, businessName, city.Get(job.CityID).Name, vehicle, string(job.Shift)}
	if job.RequiredClass != "" {
		class := licence.DescribeClasses([]string{job.RequiredClass})[0]
		keywords = append(keywords, class.Label, strings.ReplaceAll(class.Label, "+", ""), class.Description)
	}
	for _, credential := range licence.DescribeCredentials(job.RequiredCredentials) {
		keywords = append(keywords, credential.Label)
	}
	return slices.Concat(text.ListSearchWords(keywords...), text.BuildBodyTerms(job.Description))
}
