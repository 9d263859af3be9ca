package realtime

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseFrame(f *testing.F) {
	for _, seed := range []string{
		`{"type":"ping"}`, `{"type":"a","id":"1","payload":{"text":"b"}}`, `{"type":"a","id":"\ud83d","payload":null}`,
		"{\"type\":\"\xff\",\"id\":\"\xff\"}", `{"type":"a","type":""}`, `{"type":`, `[]`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		request, err := parseFrame(data)
		if err != nil {
			return
		}
		require.NotEmpty(t, request.Type)
		require.NotEmpty(t, request.Payload)

		// Every accepted frame can be answered with its own id.
		encodedAck, err := encodeFrame(typeAck, request.ID, Empty{})
		require.NoError(t, err)
		ack, err := parseFrame(encodedAck)
		require.NoError(t, err)
		require.Equal(t, request.ID, ack.ID)
	})
}
