package connection

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"highbeam/server/internal/access"
	"highbeam/server/internal/model"
	"highbeam/server/internal/notification"
	"highbeam/server/internal/text"
)

// notifyPeer tells peerID that actorID sent or accepted a request. Any other status notifies nobody.
func (s *Service) notifyPeer(tx *gorm.DB, actorID, peerID uuid.UUID, status model.ConnectionStatus) error {
	if status != model.ConnectionPending && status != model.ConnectionAccepted {
		return nil
	}
	actor, err := access.GetVisibleUser(tx, peerID, actorID)
	if err != nil {
		return err
	}
	titleFormat, body := "%s wants to connect", "Accept to start messaging."
	if status == model.ConnectionAccepted {
		titleFormat, body = "%s accepted your request", "You can now message each other."
	}
	return s.notifications.Create(tx, notification.Input{
		UserID: peerID, ActorID: actorID, Category: model.NotificationConnection,
		Title: text.FormatSentence(titleFormat, actor.DisplayName), Body: body, LinkPath: "/chat/" + actorID.String(),
		// Cancelling and repeating a request notifies once a day.
		DedupeKey: "connection:" + actorID.String() + ":" + string(status) + ":" + string(model.GetDate(s.clock.Now())),
	})
}
