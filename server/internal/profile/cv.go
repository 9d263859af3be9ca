package profile

import (
	"context"
	"encoding/base64"
	"fmt"
	"html/template"
	"slices"
	"strings"

	"github.com/google/uuid"

	"highbeam/server/internal/media"
)

// maxDescribedEntryCount keeps the longest work history within two pages.
const maxDescribedEntryCount = 5

var letterPaperCountries = []string{"US", "CA", "MX", "CL", "CO", "CR", "GT", "PA", "PH", "PR", "VE"}

var cvTemplate = template.Must(template.New("cv.html").Funcs(templateFuncs).
	ParseFS(files, "templates/print/cv.html", "templates/partials/*.html", "static/profile.css"))

// CvDocument is a CV that the phone prints to a PDF.
type CvDocument struct {
	HTML      string `json:"html" doc:"Refers to no other resource"`
	PaperSize string `json:"paperSize" enum:"a4,letter"`
}

type cvData struct {
	ProfileDetails
	Photo        template.URL
	Email, Phone *string
	PublicURL    string
}

// CreateCV renders the driver's CV. It has the driver's contact details, so only the driver may receive it.
func (s *Service) CreateCV(ctx context.Context, driverID uuid.UUID) (CvDocument, error) {
	rows, err := loadRows(s.db.WithContext(ctx), "user_id = ?", driverID)
	if err != nil {
		return CvDocument{}, err
	}
	data := cvData{
		ProfileDetails: rows.buildDetails(s.clock.Now()),
		Email:          rows.user.Email,
		Phone:          rows.user.Phone,
		PublicURL:      s.buildPublicURL(rows.profile.PublicSlug),
	}
	for index := maxDescribedEntryCount; index < len(data.WorkHistory); index++ {
		data.WorkHistory[index].Description = ""
	}
	if rows.user.PhotoID != nil {
		photo, err := s.media.Open(ctx, *rows.user.PhotoID, media.Thumbnail)
		if err != nil {
			return CvDocument{}, err
		}
		data.Photo = template.URL("data:" + media.ContentType + ";base64," + base64.StdEncoding.EncodeToString(photo.Content))
	}

	var html strings.Builder
	if err := cvTemplate.Execute(&html, data); err != nil {
		return CvDocument{}, fmt.Errorf("render CV of driver %s: %w", driverID, err)
	}
	document := CvDocument{HTML: html.String(), PaperSize: "a4"}
	if slices.Contains(letterPaperCountries, rows.user.Country) {
		document.PaperSize = "letter"
	}
	return document, nil
}
