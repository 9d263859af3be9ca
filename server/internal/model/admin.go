package model

import (
	"time"

	"github.com/google/uuid"
)

// WebSession is one signed-in browser. Deleting the row signs it out.
type WebSession struct {
	TokenHash []byte `gorm:"primaryKey"`
	Scope     string
	SubjectID uuid.UUID
	// Notice is a message for the next page that the browser loads.
	Notice    string
	ExpiresAt time.Time
}

// AdminCredential is an admin's second factor. An admin without this row cannot sign in.
type AdminCredential struct {
	UserID              uuid.UUID `gorm:"primaryKey"`
	EncryptedTOTPSecret []byte    `gorm:"column:encrypted_totp_secret"`
	// LastTOTPStep is the time step of the last accepted code. Only a later step is accepted.
	LastTOTPStep  int64 `gorm:"column:last_totp_step"`
	FailureCount  int
	LastFailureAt time.Time
}

// AuditEntry records one action of an admin.
type AuditEntry struct {
	ID      uuid.UUID
	AdminID uuid.UUID
	Action  string
	// SubjectID is the user whom the action concerns. Their deletion clears Detail.
	SubjectID *uuid.UUID
	Detail    string
	// LinkPath is the console page of the item that the action changed.
	LinkPath  string
	CreatedAt time.Time
}
