// Package access is the one home of the rules on who can use an operation and who can see whom.
package access

import (
	"context"

	"github.com/google/uuid"

	"highbeam/server/internal/model"
)

// Viewer is the signed-in user of a request or socket. CityID is 0 before onboarding.
type Viewer struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	Role        model.Role
	CityID      int32
	IsOnboarded bool
}

type viewerKey struct{}

// WithViewer returns a context that carries viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// FindViewer returns the viewer of a Public operation, if the request has a valid token.
func FindViewer(ctx context.Context) (Viewer, bool) {
	viewer, isSignedIn := ctx.Value(viewerKey{}).(Viewer)
	return viewer, isSignedIn
}

// GetViewer returns the viewer of an operation that is not Public. It panics without one.
func GetViewer(ctx context.Context) Viewer {
	viewer, isSignedIn := FindViewer(ctx)
	if !isSignedIn {
		panic("access.GetViewer: ctx has no viewer")
	}
	return viewer
}
