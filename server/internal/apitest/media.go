package apitest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"highbeam/server/dev/rtcclient"
	"highbeam/server/internal/sfu"
)

// ConnectMedia connects to the node of grant as the app does, and publishes a clip until the test ends.
func (c *Client) ConnectMedia(t testing.TB, grant sfu.MediaGrant, preferences sfu.MediaPreferences) *rtcclient.Client {
	t.Helper()
	node := *c.Server
	node.URL = grant.NodeURL
	ctx, cancel := context.WithTimeout(t.Context(), socketTimeout)
	defer cancel()
	client, err := rtcclient.Connect(ctx, rtcclient.Options{
		Grant:       grant,
		Preferences: preferences,
		Negotiate: func(offer sfu.MediaOffer) (sfu.MediaAnswer, error) {
			return Decode[sfu.MediaAnswer](t, c.OnNode(&node).Post(t, "/sfu/offers", offer)), nil
		},
	})
	require.NoError(t, err)
	t.Cleanup(client.Close)
	return client
}
