package admin

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/apperror"
	"highbeam/server/internal/database"
	"highbeam/server/internal/model"
	"highbeam/server/internal/pagination"
	"highbeam/server/internal/stream"
)

var streamSection = section{
	Path: "/streams", Label: "Streams", Icon: "video-outline", Order: 75,
	AuditLabels: map[string]string{"stream.ended": "Ended a stream"},
}

// RegisterStreams adds the list of open streams, and the page that ends one.
func (s *Console) RegisterStreams(streams *stream.Service) {
	router := s.addSection(streamSection)
	router.Get("", s.showStreams)
	router.Get("/:id", s.showStream)
	router.Get("/:id/thumbnail", s.sendStreamThumbnail)
	router.Post("/:id/end", func(c fiber.Ctx) error { return s.endStream(c, streams) })
}

func getStreamHostID(row model.Stream) *uuid.UUID {
	return &row.HostID
}

func (s *Console) getStream(c fiber.Ctx) (row model.Stream, err error) {
	err = s.getDB(c).Take(&row, "id = ?", getPathID(c)).Error
	return row, database.ReplaceNotFound(err, apperror.ErrNotFound)
}

func (s *Console) showStreams(c fiber.Ctx) error {
	params, err := readListParams(c)
	if err != nil {
		return err
	}
	content, err := loadList(s.getDB(c), params, listQuery[model.Stream]{
		Query: s.getDB(c).Where("status <> 'ended'"), TimeColumn: "created_at", IDColumn: "id",
		GetKey:    func(row model.Stream) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} },
		GetUserID: getStreamHostID,
	})
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "streams", Title: streamSection.Label, Content: content})
}

func (s *Console) showStream(c fiber.Ctx) error {
	row, err := s.getStream(c)
	if err != nil {
		return err
	}
	rows, err := attachUsers(s.getDB(c), []model.Stream{row}, getStreamHostID)
	if err != nil {
		return err
	}
	return s.renderPage(c, page{Template: "stream", Title: row.Title, Content: rows[0]})
}

func (s *Console) sendStreamThumbnail(c fiber.Ctx) error {
	jpeg, err := stream.ReadThumbnail(s.getDB(c), getPathID(c))
	if err != nil {
		return err
	}
	return sendImage(c, jpeg)
}

func (s *Console) endStream(c fiber.Ctx, streams *stream.Service) error {
	row, err := s.getStream(c)
	if err != nil {
		return err
	}
	if row.Status == model.StreamEnded {
		return s.sessions.Redirect(c, streamSection.GetURL(), row.Title+" had already ended.")
	}
	entry := model.AuditEntry{Action: "stream.ended", SubjectID: &row.HostID, Detail: row.Title}
	if err := s.runAction(c, entry, func(tx *gorm.DB) error { return streams.RemoveStream(tx, row.ID) }); err != nil {
		return err
	}
	return s.sessions.Redirect(c, streamSection.GetURL(), "Ended "+row.Title+".")
}
