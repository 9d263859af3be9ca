package seed

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

// canvas draws anti-aliased shapes, and reports a drawing error from encodePNG.
type canvas struct {
	pixels *image.RGBA
	err    error
}

func newCanvas(width, height int, top, bottom color.NRGBA) *canvas {
	created := &canvas{pixels: image.NewRGBA(image.Rect(0, 0, width, height))}
	created.fillGradient(0, height, top, bottom)
	return created
}

func parseRGB(rgb uint32) color.NRGBA {
	return color.NRGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xff}
}

func setAlpha(base color.NRGBA, alpha uint8) color.NRGBA {
	base.A = alpha
	return base
}

func mixColors(from, to color.NRGBA, ratio float64) color.NRGBA {
	mixChannel := func(a, b uint8) uint8 { return uint8(float64(a) + (float64(b)-float64(a))*ratio) }
	return color.NRGBA{R: mixChannel(from.R, to.R), G: mixChannel(from.G, to.G), B: mixChannel(from.B, to.B), A: 0xff}
}

func (c *canvas) fillGradient(topY, bottomY int, top, bottom color.NRGBA) {
	for y := topY; y < bottomY; y++ {
		fill := image.NewUniform(mixColors(top, bottom, float64(y-topY)/float64(bottomY-topY)))
		draw.Draw(c.pixels, image.Rect(0, y, c.pixels.Rect.Dx(), y+1), fill, image.Point{}, draw.Src)
	}
}

// fillPolygon takes the vertices as x, y, x, y and so on.
func (c *canvas) fillPolygon(fill color.NRGBA, coordinates ...float64) {
	var bounds image.Rectangle
	for index := 0; index < len(coordinates); index += 2 {
		x, y := int(coordinates[index]), int(coordinates[index+1])
		bounds = bounds.Union(image.Rect(x-1, y-1, x+2, y+2))
	}
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	addVertex := rasterizer.MoveTo
	for index := 0; index < len(coordinates); index += 2 {
		addVertex(float32(coordinates[index])-float32(bounds.Min.X), float32(coordinates[index+1])-float32(bounds.Min.Y))
		addVertex = rasterizer.LineTo
	}
	rasterizer.ClosePath()
	mask := image.NewAlpha(rasterizer.Bounds())
	rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	draw.DrawMask(c.pixels, bounds, image.NewUniform(fill), image.Point{}, mask, image.Point{}, draw.Over)
}

// traceArc returns polygon coordinates along a circle. Angles are clockwise from three o'clock.
func traceArc(x, y, radius, startDegrees, endDegrees float64) []float64 {
	const segmentCount = 96
	var coordinates []float64
	for index := range segmentCount + 1 {
		angle := (startDegrees + (endDegrees-startDegrees)*float64(index)/segmentCount) * math.Pi / 180
		coordinates = append(coordinates, x+radius*math.Cos(angle), y+radius*math.Sin(angle))
	}
	return coordinates
}

func (c *canvas) fillCircle(fill color.NRGBA, x, y, radius float64) {
	c.fillPolygon(fill, traceArc(x, y, radius, 0, 360)...)
}

func (c *canvas) strokeArc(fill color.NRGBA, x, y, radius, thickness, startDegrees, endDegrees float64) {
	outer := traceArc(x, y, radius, startDegrees, endDegrees)
	c.fillPolygon(fill, append(outer, traceArc(x, y, radius-thickness, endDegrees, startDegrees)...)...)
}

func (c *canvas) fillRectangle(fill color.NRGBA, x, y, width, height, radius float64) {
	coordinates := traceArc(x+radius, y+radius, radius, 180, 270)
	coordinates = append(coordinates, traceArc(x+width-radius, y+radius, radius, 270, 360)...)
	coordinates = append(coordinates, traceArc(x+width-radius, y+height-radius, radius, 0, 90)...)
	c.fillPolygon(fill, append(coordinates, traceArc(x+radius, y+height-radius, radius, 90, 180)...)...)
}

func (c *canvas) drawText(fill color.NRGBA, x, baselineY int, size float64, value string) {
	typeface, err := opentype.Parse(gobold.TTF)
	if err != nil {
		c.err = err
		return
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: 72})
	if err != nil {
		c.err = err
		return
	}
	drawer := font.Drawer{Dst: c.pixels, Src: image.NewUniform(fill), Face: face, Dot: fixed.P(x, baselineY)}
	drawer.DrawString(value)
}

func (c *canvas) encodePNG() ([]byte, error) {
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	err := encoder.Encode(&encoded, c.pixels)
	return encoded.Bytes(), errors.Join(c.err, err)
}
