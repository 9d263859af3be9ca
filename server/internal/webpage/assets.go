package webpage

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"
	"path"

	"github.com/gofiber/fiber/v3"
)

const (
	assetPathPrefix   = "/assets/"
	versionByteLength = 6
)

var sharedAssets = loadAssets(sharedFiles)

type asset struct {
	extension string
	content   []byte
	version   string
}

// assetSet maps a file name in static/ to its asset.
type assetSet map[string]asset

// RegisterRoutes serves the shared stylesheets, fonts and images. Call it once.
func RegisterRoutes(router fiber.Router) {
	sharedRenderer.RegisterAssets(router)
	router.Get("/favicon.ico", sharedAssets["icon.png"].sendContent)
}

// RegisterAssets serves each static/<name> at /assets/<name>, so a name must be unique across packages.
func (r *Renderer) RegisterAssets(router fiber.Router) {
	for name, file := range r.assets {
		router.Get(assetPathPrefix+name, file.sendContent)
	}
}

func loadAssets(files fs.FS) assetSet {
	assets := assetSet{}
	for _, filePath := range listFiles(files, "static/*") {
		content, err := fs.ReadFile(files, filePath)
		if err != nil {
			panic(fmt.Errorf("read asset %s: %w", filePath, err))
		}
		digest := sha256.Sum256(content)
		assets[path.Base(filePath)] = asset{
			extension: path.Ext(filePath),
			content:   content,
			version:   hex.EncodeToString(digest[:versionByteLength]),
		}
	}
	return assets
}

func (s assetSet) getURL(name string) (string, error) {
	file, isEmbedded := s[name]
	if !isEmbedded {
		return "", fmt.Errorf("asset static/%s is not embedded", name)
	}
	return assetPathPrefix + name + "?v=" + file.version, nil
}

func (a asset) sendContent(c fiber.Ctx) error {
	switch c.Query("v") {
	case a.version:
		c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	case "":
		// Stylesheets refer to fonts and images without a version.
		c.Set(fiber.HeaderCacheControl, "public, max-age=86400")
	default:
		// During a rolling deployment, a node can be asked for another release's version.
		c.Set(fiber.HeaderCacheControl, "no-store")
	}
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Type(a.extension).Send(a.content)
}
