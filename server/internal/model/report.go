package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/lib/pq"
)

// ReportTargetType is the kind of content that a report is about.
type ReportTargetType string

// ReportTargetOther marks a report that describes its subject in words, and has no target id.
const ReportTargetOther ReportTargetType = "other"

// Schema implements huma.SchemaProvider.
func (ReportTargetType) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "ReportTargetType", "user", "hire_me_card", "business_page", "news_post", "job",
		"group", "group_post", "group_reply", "message", "stream", "call_room", "game", ReportTargetOther)
}

// ReportReason is the rule that the reporter believes is broken.
type ReportReason string

// ReportReasonOther needs details.
const ReportReasonOther ReportReason = "other"

// Schema implements huma.SchemaProvider.
func (ReportReason) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "ReportReason",
		"scam", "spam", "harassment", "inappropriate", "dangerous", "impersonation", ReportReasonOther)
}

// ReportStatus is open, or the decision that resolved the report.
type ReportStatus string

// The report statuses.
const (
	ReportOpen      ReportStatus = "open"
	ReportDismissed ReportStatus = "dismissed"
	ReportRemoved   ReportStatus = "removed"
	ReportSuspended ReportStatus = "suspended"
)

// ReportSnapshot is the content as it was when it was reported.
type ReportSnapshot struct {
	// OwnerID is the user who is responsible for the content, if there is one.
	OwnerID *uuid.UUID
	Title   string
	Body    string
	// ImageID is a foreign key, so the image outlives the content.
	ImageID *uuid.UUID
	// Context is the surrounding text, such as the post that a reply answers.
	Context string
	// ContextOwnerID is the author of Context, if that can be someone other than the owner and the reporter.
	ContextOwnerID *uuid.UUID
	// NamedUserIDs are the users whose names or text Body holds, if it has several authors.
	NamedUserIDs pq.StringArray `gorm:"type:uuid[]"`
}

// Report asks a moderator to review content.
type Report struct {
	ID         uuid.UUID
	ReporterID uuid.UUID
	TargetType ReportTargetType
	TargetID   *uuid.UUID
	Reason     ReportReason
	Details    string
	ReportSnapshot
	Status     ReportStatus
	CreatedAt  time.Time
	ResolvedAt *time.Time
}
