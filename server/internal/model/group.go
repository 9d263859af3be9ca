package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/lib/pq"
)

// GroupScope says whether a group belongs to one city.
type GroupScope string

// The group scopes.
const (
	GroupGlobal GroupScope = "global"
	GroupLocal  GroupScope = "local"
)

// Schema implements huma.SchemaProvider.
func (GroupScope) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "GroupScope", GroupGlobal, GroupLocal)
}

// GroupRole is a member's role in a group.
type GroupRole string

// The group roles.
const (
	GroupRoleOwner  GroupRole = "owner"
	GroupRoleMember GroupRole = "member"
)

// Schema implements huma.SchemaProvider.
func (GroupRole) Schema(registry huma.Registry) *huma.Schema {
	return BuildEnumSchema(registry, "GroupRole", GroupRoleOwner, GroupRoleMember)
}

// Group is a community of drivers. CityID is set if and only if Scope is local.
type Group struct {
	ID          uuid.UUID
	Name        string
	Scope       GroupScope
	CityID      *int32
	Description string
	OwnerID     uuid.UUID
	MemberCount int
	NameHash    []byte
	SearchTerms pq.StringArray `gorm:"type:text[]"`
	CreatedAt   time.Time
}

// GroupMember is one driver's membership of a group.
type GroupMember struct {
	GroupID   uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	Role      GroupRole
	CreatedAt time.Time
}

// GroupBan keeps a removed member out of a group until ExpiresAt.
type GroupBan struct {
	GroupID   uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	ExpiresAt time.Time
}

// GroupPost is a post in a group's thread.
type GroupPost struct {
	ID         uuid.UUID
	GroupID    uuid.UUID
	AuthorID   uuid.UUID
	Body       string
	ImageID    *uuid.UUID
	JobID      *uuid.UUID
	LikeCount  int
	ReplyCount int
	CreatedAt  time.Time
	EditedAt   *time.Time
}

// GroupPostLike is one driver's like of a post.
type GroupPostLike struct {
	PostID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
}

// GroupReply is a reply to a post. A reply has no replies.
type GroupReply struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
}
