package fake

import (
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"math"
	"time"
)

const (
	sceneWidthPx  = 640
	sceneHeightPx = 360
	horizonYPx    = 110
	sceneCarCount = 7
)

var (
	skyColor     = color.RGBA{R: 176, G: 200, B: 222, A: 255}
	grassColor   = color.RGBA{R: 104, G: 132, B: 96, A: 255}
	asphaltColor = color.RGBA{R: 78, G: 82, B: 90, A: 255}
	markingColor = color.RGBA{R: 232, G: 232, B: 224, A: 255}
	windowColor  = color.RGBA{R: 32, G: 40, B: 52, A: 255}
	carColors    = []color.RGBA{{R: 178, G: 48, B: 48, A: 255}, {R: 226, G: 228, B: 232, A: 255}, {R: 48, G: 84, B: 150, A: 255}, {R: 222, G: 176, B: 60, A: 255}}
)

// drawRoadScene draws a four-lane road in perspective. The cars depend on viewID and move with now.
func drawRoadScene(now time.Time, viewID string) image.Image {
	scene := image.NewRGBA(image.Rect(0, 0, sceneWidthPx, sceneHeightPx))
	fillRectangle := func(centerX, bottomY, width, height float64, fill color.Color) {
		left := sceneWidthPx/2 + centerX - width/2
		draw.Draw(scene, image.Rect(int(left), int(bottomY-height), int(left+width), int(bottomY)), image.NewUniform(fill), image.Point{}, draw.Src)
	}
	fillRectangle(0, sceneHeightPx, sceneWidthPx, sceneHeightPx, grassColor)
	fillRectangle(0, horizonYPx, sceneWidthPx, horizonYPx, skyColor)

	getLaneWidthPx := func(y float64) float64 { return 4 + (y-horizonYPx)*0.55 }
	for y := float64(horizonYPx + 1); y <= sceneHeightPx; y++ {
		laneWidthPx := getLaneWidthPx(y)
		fillRectangle(0, y, 4.3*laneWidthPx, 1, asphaltColor)
		for line := -2; line <= 2; line++ {
			if line%2 == 0 || int(900/laneWidthPx)%3 == 0 {
				fillRectangle(float64(line)*laneWidthPx, y, 1+laneWidthPx/30, 1, markingColor)
			}
		}
	}

	travel := float64(now.Unix()%3600)/7 + float64(crc32.ChecksumIEEE([]byte(viewID))%100)
	for row := range sceneCarCount {
		depth := (float64(row) + math.Mod(travel, 1)) / sceneCarCount
		y := horizonYPx + depth*depth*(sceneHeightPx-horizonYPx)
		carIndex, laneWidthPx := int(travel)+sceneCarCount-row, getLaneWidthPx(y)
		x := (float64(carIndex*3%4) - 1.5) * laneWidthPx
		fillRectangle(x, y, 0.5*laneWidthPx, 0.5*laneWidthPx, windowColor)
		fillRectangle(x, y-0.06*laneWidthPx, 0.62*laneWidthPx, 0.26*laneWidthPx, carColors[carIndex%7%len(carColors)])
	}
	return scene
}
