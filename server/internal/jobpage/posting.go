package jobpage

import (
	"html"
	"strings"
	"time"

	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
)

// jobPosting is a schema.org JobPosting. html/template encodes it as JSON and escapes "<".
type jobPosting map[string]any

var employmentTypes = map[model.JobType]string{
	"full_time": "FULL_TIME", "part_time": "PART_TIME", "contract": "CONTRACTOR", "gig": "PER_DIEM",
}

// salaryUnits holds the pay periods that JobPosting can express.
var salaryUnits = map[model.PayPeriod]string{"hour": "HOUR", "day": "DAY", "week": "WEEK", "month": "MONTH", "year": "YEAR"}

func buildPosting(detail job.JobDetail) jobPosting {
	posting := jobPosting{
		"@context": "https://schema.org",
		"@type":    "JobPosting",
		"url":      detail.ShareURL,
		"title":    detail.Title,
		// Search engines read description as HTML.
		"description":        strings.ReplaceAll(html.EscapeString(detail.Description), "\n", "<br>"),
		"datePosted":         detail.PublishedAt.UTC().Format(time.RFC3339),
		"validThrough":       job.GetClosingInstant(detail.ClosingDate, detail.City).Format(time.RFC3339),
		"employmentType":     employmentTypes[detail.JobType],
		"totalJobOpenings":   detail.OpeningCount,
		"hiringOrganization": map[string]any{"@type": "Organization", "name": detail.Business.Name},
		"jobLocation": map[string]any{"@type": "Place", "address": map[string]any{
			"@type": "PostalAddress", "addressLocality": detail.City.Name,
			"addressRegion": detail.City.Region, "addressCountry": detail.City.Country,
		}},
	}
	if unit := salaryUnits[detail.PayPeriod]; unit != "" && (detail.PayMin != nil || detail.PayMax != nil) {
		value := map[string]any{"@type": "QuantitativeValue", "unitText": unit}
		for property, amount := range map[string]*int64{"minValue": detail.PayMin, "maxValue": detail.PayMax} {
			if amount != nil {
				value[property] = convertToMajorUnits(*amount, detail.Currency)
			}
		}
		posting["baseSalary"] = map[string]any{"@type": "MonetaryAmount", "currency": detail.Currency, "value": value}
	}
	return posting
}
