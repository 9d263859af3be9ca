// Package blobstore opens the store of uploaded files. It is separate from package media so that
// only the programs that open a store link the AWS SDK.
package blobstore

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// URLs.
	_ "gocloud.dev/blob/s3blob"   // Registers s3:// URLs.
)

// Config holds the blob store settings.
type Config struct {
	// BucketURL is a file:// or s3:// URL; see docs/media.md.
	BucketURL string `env:"MEDIA_BUCKET_URL,notEmpty"`
}

// OpenBucket opens the blob store. The caller closes it.
func OpenBucket(ctx context.Context, config Config) (*blob.Bucket, error) {
	bucket, err := blob.OpenBucket(ctx, config.BucketURL)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	return bucket, nil
}
