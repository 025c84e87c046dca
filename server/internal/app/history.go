package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/drive"
	"porchlight.app/server/internal/hike"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/insight"
	"porchlight.app/server/internal/placename"
	"porchlight.app/server/internal/saveddata"
)

// HistoryServices covers drive history, hikes and Insights.
type HistoryServices struct {
	Hikes    *hike.Service
	Insights *insight.Service
}

func (a *App) wireHistory(context.Context) error {
	placeNames := &placename.Service{Accounts: a.Accounts, Places: a.Places, Geocoding: a.Geocoding}
	drives := &drive.Service{Locations: a.Locations, Clock: a.Clock}
	a.Hikes = hike.NewService(a.DB, a.Hub)
	a.Insights = insight.NewService(insight.Dependencies{
		DB:            a.DB,
		Accounts:      a.Accounts,
		Plans:         a.Plans,
		Locations:     a.Locations,
		PlaceNames:    placeNames,
		Risk:          a.Risk,
		Notifications: a.Notifications,
		Hub:           a.Hub,
		Clock:         a.Clock,
	})
	a.Jobs.Schedule(insight.LearningJob, time.Hour, a.Insights.RelearnProfiles)
	a.Jobs.Schedule(insight.PromptJob, 5*time.Minute, a.Insights.SendPrompts)

	a.handlers.DriveHandler = httpapi.DriveHandler{Drives: drives, PlaceNames: placeNames}
	a.handlers.HikeHandler = httpapi.HikeHandler{Hikes: a.Hikes}
	a.handlers.InsightHandler = httpapi.InsightHandler{Insights: a.Insights, Scores: &a.handlers.ScoreHandler}
	a.handlers.SavedDataHandler = httpapi.SavedDataHandler{SavedData: &saveddata.Service{DB: a.DB, Circles: a.Circles, Cars: a.Cars}}
	return nil
}
