package group

import (
	"time"

	"github.com/google/uuid"

	"highbeam/server/internal/city"
	"highbeam/server/internal/connection"
	"highbeam/server/internal/job"
	"highbeam/server/internal/model"
	"highbeam/server/internal/summary"
)

// GroupInput holds the fields that a group's owner sets.
type GroupInput struct {
	Name        string           `json:"name" minGraphemes:"3" maxGraphemes:"60"`
	Scope       model.GroupScope `json:"scope"`
	CityID      *int32           `json:"cityId,omitempty" doc:"Required for a local group; ignored for a global one"`
	Description string           `json:"description,omitempty" maxGraphemes:"500"`
}

// CreateGroupRequest creates a group that the caller owns.
type CreateGroupRequest struct {
	ID *uuid.UUID `json:"id,omitempty"`
	GroupInput
}

// GroupSummary is a group in a list.
type GroupSummary struct {
	ID          uuid.UUID        `json:"id"`
	Name        string           `json:"name"`
	Scope       model.GroupScope `json:"scope"`
	City        *city.City       `json:"city,omitempty"`
	MemberCount int              `json:"memberCount"`
	ViewerRole  model.GroupRole  `json:"viewerRole,omitempty" doc:"Absent unless the caller is a member"`
}

// GroupDetail is a group on its own screen.
type GroupDetail struct {
	GroupSummary
	Description string `json:"description"`
}

// GroupSuggestions are popular groups that the caller has not joined, nearby ones first.
type GroupSuggestions struct {
	Items []GroupSummary `json:"items"`
}

// GroupMember is a row of the member list, with the caller's relation to the member.
type GroupMember struct {
	connection.Contact
	Role model.GroupRole `json:"role"`
}

// GroupPostInput holds the fields that an author can edit. A post needs text, an image or a job.
type GroupPostInput struct {
	Body    string     `json:"body,omitempty" maxGraphemes:"2000"`
	ImageID *uuid.UUID `json:"imageId,omitempty"`
}

// CreateGroupPostRequest creates a post.
type CreateGroupPostRequest struct {
	ID *uuid.UUID `json:"id,omitempty"`
	GroupPostInput
	JobID *uuid.UUID `json:"jobId,omitempty" doc:"A published job to show as a card"`
}

// GroupPost is a post as the caller sees it.
type GroupPost struct {
	ID         uuid.UUID           `json:"id"`
	GroupID    uuid.UUID           `json:"groupId"`
	GroupName  string              `json:"groupName"`
	ViewerRole model.GroupRole     `json:"viewerRole,omitempty" doc:"The caller's role in the group"`
	Author     summary.UserSummary `json:"author"`
	Body       string              `json:"body"`
	ImageURL   string              `json:"imageUrl,omitempty"`
	JobID      *uuid.UUID          `json:"jobId,omitempty"`
	Job        *job.JobSummary     `json:"job,omitempty" doc:"Absent if the job of jobId is no longer visible"`
	LikeCount  int                 `json:"likeCount"`
	IsLiked    bool                `json:"isLiked"`
	ReplyCount int                 `json:"replyCount"`
	IsEdited   bool                `json:"isEdited,omitzero"`
	CreatedAt  time.Time           `json:"createdAt"`
}

// CreateGroupReplyRequest creates a reply.
type CreateGroupReplyRequest struct {
	ID   *uuid.UUID `json:"id,omitempty"`
	Body string     `json:"body" minGraphemes:"1" maxGraphemes:"1000"`
}

// GroupReply is a reply to a post.
type GroupReply struct {
	ID        uuid.UUID           `json:"id"`
	Author    summary.UserSummary `json:"author"`
	Body      string              `json:"body"`
	CreatedAt time.Time           `json:"createdAt"`
}
