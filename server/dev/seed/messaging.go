package seed

import (
	"context"
	"fmt"
	"time"

	"highbeam/server/internal/chat"
	"highbeam/server/internal/model"
)

type connectionSample struct {
	requester, addressee string
	status               model.ConnectionStatus
}

var connectionSamples = []connectionSample{
	{"Amara Okafor", "Helen Marsh", "accepted"},
	{"Amara Okafor", "Tomasz Kowal", "accepted"},
	{"Joy Dlamini", "Amara Okafor", "accepted"},
	{"Lena Vogt", "Amara Okafor", "accepted"},
	{"Priya Sandhu", "Amara Okafor", "pending"},
	{"Amara Okafor", "Nadia Hussain", "pending"},
	{"Tomasz Kowal", "Sam Moyo", "accepted"},
	{"Joy Dlamini", "Sam Moyo", "accepted"},
	{"Tomasz Kowal", "Marek Nowak", "accepted"},
	{"Tomasz Kowal", "Helen Marsh", "accepted"},
	{"Marek Nowak", "Helen Marsh", "accepted"},
	{"Sam Moyo", "Helen Marsh", "pending"},
	{"Priya Sandhu", "Helen Marsh", "pending"},
}

// A messageSample without a body is a photo.
type messageSample struct {
	sender, recipient, body string
	age                     time.Duration
	isRead                  bool
}

var messageSamples = []messageSample{
	{"Lena Vogt", "Amara Okafor", "The port publishes its gate times at https://example.com/gates", 98 * time.Hour, true},
	{"Amara Okafor", "Lena Vogt", "That saved me two hours, thank you!", 96 * time.Hour, true},
	{"Amara Okafor", "Joy Dlamini", "Are you doing the CPC day in March?", 27 * time.Hour, true},
	{"Joy Dlamini", "Amara Okafor", "Booked it this morning. I can give you a lift.", 26 * time.Hour, true},
	{"Helen Marsh", "Marek Nowak", "Welcome aboard. Your induction is at 8 on Monday.", 80 * time.Minute, true},
	{"Helen Marsh", "Tomasz Kowal", "Could you send me two references?", 70 * time.Minute, true},
	{"Tomasz Kowal", "Helen Marsh", "Of course. You will have them tonight.", 55 * time.Minute, false},
	{"Tomasz Kowal", "Amara Okafor", "M62 is shut westbound at J24.", 41 * time.Minute, false},
	{"Tomasz Kowal", "Amara Okafor", "Hartshead Moor still has spaces if you need a break.", 40 * time.Minute, false},
	{"Helen Marsh", "Amara Okafor", "Hi Amara, your profile looks just right for the tanker run.", 30 * time.Minute, true},
	{"Helen Marsh", "Amara Okafor", "Could you come in for a driving assessment on Thursday?", 29 * time.Minute, true},
	{"Amara Okafor", "Helen Marsh", "Thursday works. Is this the right road in?", 22 * time.Minute, true},
	{"Amara Okafor", "Helen Marsh", "", 21 * time.Minute, true},
}

func (s *seeder) seedMessaging(ctx context.Context) error {
	for _, sample := range connectionSamples {
		connection := model.Connection{
			ID: model.NewID(), RequesterID: s.users[sample.requester].ID, AddresseeID: s.users[sample.addressee].ID, Status: sample.status,
		}
		if err := s.db.Create(&connection).Error; err != nil {
			return fmt.Errorf("connect %s with %s: %w", sample.requester, sample.addressee, err)
		}
	}
	for _, sample := range messageSamples {
		if err := s.createMessage(ctx, sample); err != nil {
			return fmt.Errorf("send message from %s to %s: %w", sample.sender, sample.recipient, err)
		}
	}
	return s.db.Exec(`UPDATE conversations
		SET last_message_at = (SELECT max(created_at) FROM messages WHERE conversation_id = conversations.id)`).Error
}

func (s *seeder) createMessage(ctx context.Context, sample messageSample) error {
	senderID, recipientID := s.users[sample.sender].ID, s.users[sample.recipient].ID
	request := chat.SendMessageRequest{ID: model.NewID(), RecipientID: recipientID, Body: sample.body}
	if sample.body == "" {
		photo, err := DrawRoadScene(1)
		if err != nil {
			return err
		}
		if request.ImageID, err = s.storeImage(ctx, senderID, model.MediaMessage, photo); err != nil {
			return err
		}
	}
	message, err := s.app.Chat.SendMessage(ctx, senderID, request)
	if err != nil {
		return err
	}
	if err := s.db.Model(&model.Message{ID: message.ID}).Update("created_at", s.now.Add(-sample.age)).Error; err != nil || !sample.isRead {
		return err
	}
	return s.app.Chat.MarkRead(ctx, recipientID, chat.MarkConversationReadRequest{UserID: senderID, Sequence: message.Sequence})
}
