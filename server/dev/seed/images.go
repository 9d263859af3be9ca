package seed

import (
	"hash/crc32"
	"image/color"
	"math"
	"strings"
	"time"
)

var white = parseRGB(0xffffff)

// logoPalettes hold a gradient's two colours and an accent.
var logoPalettes = [][3]uint32{
	{0x1e3a8a, 0x172554, 0xfbbf24}, {0xdc2626, 0x991b1b, 0xfed7aa}, {0x047857, 0x064e3b, 0xbef264},
	{0x7c3aed, 0x4c1d95, 0xf9a8d4}, {0xf97316, 0xc2410c, 0x431407}, {0x0284c7, 0x075985, 0xa5f3fc},
	{0x27303f, 0x111827, 0xfb923c}, {0xbe185d, 0x831843, 0xfde68a}, {0x0f766e, 0x134e4a, 0xfcd34d},
}

// logoMarks draw on a 512 px square.
var logoMarks = []func(logo *canvas, accent color.NRGBA){
	func(logo *canvas, accent color.NRGBA) { // Chevrons.
		logo.fillPolygon(accent, 108, 146, 188, 146, 282, 256, 188, 366, 108, 366, 202, 256)
		logo.fillPolygon(white, 240, 146, 320, 146, 414, 256, 320, 366, 240, 366, 334, 256)
	},
	func(logo *canvas, accent color.NRGBA) { // Peaks.
		logo.fillPolygon(accent, 226, 356, 326, 196, 426, 356)
		logo.fillPolygon(white, 86, 356, 216, 136, 346, 356)
	},
	func(logo *canvas, accent color.NRGBA) { // Wing.
		logo.fillPolygon(white, 96, 156, 416, 156, 388, 208, 128, 208)
		logo.fillPolygon(white, 142, 230, 376, 230, 348, 282, 174, 282)
		logo.fillPolygon(accent, 188, 304, 336, 304, 308, 356, 220, 356)
	},
	func(logo *canvas, accent color.NRGBA) { // Parcel.
		logo.fillPolygon(accent, 256, 106, 382, 176, 256, 246, 130, 176)
		logo.fillPolygon(white, 122, 192, 247, 262, 247, 406, 122, 336)
		logo.fillPolygon(setAlpha(white, 190), 390, 192, 265, 262, 265, 406, 390, 336)
	},
	func(logo *canvas, accent color.NRGBA) { // Orbit.
		logo.strokeArc(white, 256, 256, 150, 50, 0, 290)
		logo.fillCircle(accent, 256, 256, 56)
		logo.fillCircle(accent, 358, 184, 28)
	},
	func(logo *canvas, accent color.NRGBA) { // Arches.
		logo.strokeArc(white, 256, 336, 170, 44, 180, 360)
		logo.strokeArc(accent, 256, 336, 106, 44, 180, 360)
		logo.strokeArc(white, 256, 336, 42, 42, 180, 360)
	},
	func(logo *canvas, accent color.NRGBA) { // Compass needle.
		logo.fillPolygon(white, 256, 104, 256, 318, 132, 388)
		logo.fillPolygon(accent, 256, 104, 380, 388, 256, 318)
	},
	func(logo *canvas, accent color.NRGBA) { // Carriageway.
		logo.fillPolygon(white, 204, 128, 240, 128, 212, 384, 108, 384)
		logo.fillPolygon(white, 272, 128, 308, 128, 404, 384, 300, 384)
		logo.fillRectangle(accent, 112, 222, 288, 40, 20)
	},
}

// DrawLogo returns a square PNG whose mark and colours depend only on businessName.
func DrawLogo(businessName string) ([]byte, error) {
	checksum := int(crc32.ChecksumIEEE([]byte(businessName)) >> 1)
	palette := logoPalettes[checksum%len(logoPalettes)]
	logo := newCanvas(512, 512, parseRGB(palette[0]), parseRGB(palette[1]))
	logoMarks[checksum%len(logoMarks)](logo, parseRGB(palette[2]))
	return logo.encodePNG()
}

// DrawLicenceCard returns a PNG of a specimen licence that imitates no real one.
func DrawLicenceCard(holderName, number, classLabels string, expiry time.Time) ([]byte, error) {
	navy, grey := parseRGB(0x1e2a55), parseRGB(0x5b6478)
	card := newCanvas(1000, 660, parseRGB(0x4b5563), parseRGB(0x2f3744))
	card.fillRectangle(setAlpha(parseRGB(0), 60), 46, 52, 920, 580, 36)
	card.fillRectangle(parseRGB(0xfbeef1), 40, 40, 920, 580, 36)
	for radius := 40.0; radius < 200; radius += 16 {
		card.strokeArc(parseRGB(0xf3d5dd), 750, 360, radius, 3, 0, 360)
	}
	card.drawText(navy, 80, 118, 44, "DRIVING LICENCE")
	card.drawText(parseRGB(0xbe123c), 732, 114, 34, "SPECIMEN")
	card.fillRectangle(navy, 80, 140, 840, 4, 2)

	card.fillRectangle(parseRGB(0xd5dbe6), 80, 184, 240, 300, 14)
	card.fillCircle(parseRGB(0x8792a8), 200, 306, 58)
	card.strokeArc(parseRGB(0x8792a8), 200, 484, 104, 104, 180, 360)
	for index := range 24 {
		card.fillRectangle(navy, 80+10*float64(index), 516, float64(2+index*index%7), 60, 0)
	}

	for index, field := range [][2]string{
		{"NAME", strings.ToUpper(holderName)}, {"NUMBER", number}, {"CLASSES", classLabels}, {"EXPIRES", expiry.Format("02 Jan 2006")},
	} {
		card.drawText(grey, 364, 206+index*108, 20, field[0])
		card.drawText(navy, 364, 248+index*108, 36, field[1])
	}
	return card.encodePNG()
}

type scenePalette struct{ sky, horizon, sun, hills, ground, cab uint32 }

var scenePalettes = []scenePalette{
	{sky: 0x3b3f8f, horizon: 0xffb878, sun: 0xfff1c9, hills: 0x46386b, ground: 0x2a2547, cab: 0xe11d48},
	{sky: 0x3a9be0, horizon: 0xdff3fb, sun: 0xffffff, hills: 0x3f8a63, ground: 0x2f6f46, cab: 0xf59e0b},
	{sky: 0x0a1230, horizon: 0x35588f, sun: 0xe8eefc, hills: 0x14254a, ground: 0x0b1630, cab: 0x14b8a6},
	{sky: 0xe9825a, horizon: 0xffe3ad, sun: 0xfffaf0, hills: 0xa84b2f, ground: 0x7a3520, cab: 0x1d4ed8},
}

// DrawRoadScene returns a 1200 by 750 PNG of a lorry on a road. The
// non-negative variant selects the time of day and the shape of the hills.
func DrawRoadScene(variant int) ([]byte, error) {
	const width, height, roadY = 1200, 750, 590
	palette := scenePalettes[variant%len(scenePalettes)]
	horizon := parseRGB(palette.horizon)
	scene := newCanvas(width, height, horizon, horizon)
	scene.fillGradient(0, 420, parseRGB(palette.sky), horizon)
	sunX := float64(220 + (variant*370+660)%780)
	scene.fillCircle(setAlpha(parseRGB(palette.sun), 40), sunX, 210, 104)
	scene.fillCircle(parseRGB(palette.sun), sunX, 210, 62)

	for layer := 1.0; layer <= 3; layer++ {
		ridge := []float64{width, height, 0, height}
		phase := float64(variant)*1.7 + layer*2.3
		for x := 0.0; x <= width; x += 8 {
			ridge = append(ridge, x, 270+layer*70+34*math.Sin(x/190+phase)+14*math.Sin(x/73+2*phase))
		}
		scene.fillPolygon(mixColors(horizon, parseRGB(palette.hills), layer/3), ridge...)
	}

	scene.fillGradient(roadY, height, parseRGB(palette.ground), parseRGB(palette.ground))
	scene.fillRectangle(parseRGB(0x262b36), 0, roadY, width, 110, 0)
	for x := 20.0; x < width; x += 150 {
		scene.fillRectangle(setAlpha(white, 200), x, roadY+62, 80, 7, 3)
	}
	drawLorry(scene, float64(200+variant%3*70), roadY+30, parseRGB(palette.cab))
	return scene.encodePNG()
}

// drawLorry draws an articulated lorry whose rear is at x and whose wheels rest on y.
func drawLorry(scene *canvas, x, y float64, cab color.NRGBA) {
	chassis, light := parseRGB(0x11151d), parseRGB(0xfff3c4)
	scene.fillPolygon(setAlpha(light, 56), x+606, y-72, x+860, y-96, x+860, y, x+606, y-58)
	scene.fillRectangle(chassis, x+10, y-58, 580, 26, 6)
	scene.fillRectangle(parseRGB(0xf3f5f9), x, y-226, 460, 168, 8)
	scene.fillPolygon(cab, x, y-104, x+330, y-104, x+460, y-170, x+460, y-140, x+340, y-82, x, y-82)
	scene.fillPolygon(cab, x+478, y-224, x+520, y-220, x+590, y-186, x+478, y-180)
	scene.fillRectangle(cab, x+476, y-192, 132, 162, 18)
	scene.fillRectangle(parseRGB(0x1b2a41), x+536, y-172, 64, 54, 9)
	scene.fillRectangle(light, x+594, y-74, 14, 18, 4)
	for _, offset := range []float64{70, 140, 210, 420, 548} {
		scene.fillCircle(chassis, x+offset, y-31, 31)
		scene.fillCircle(parseRGB(0xaab2c0), x+offset, y-31, 13)
	}
}
