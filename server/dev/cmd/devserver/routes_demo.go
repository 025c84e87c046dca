package main

import (
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
)

// A member stays put while the preview reloads.
const controlReleaseDelay = 15 * time.Second

func (s *devServer) listMembers() []*demofamily.Member {
	if family := s.family.Load(); family != nil {
		return family.Members
	}
	return nil
}

func (s *devServer) getDemo(c echo.Context) error {
	current := s.demoRegion.Load()
	return c.JSON(http.StatusOK, echo.Map{
		"regionName": current.Name,
		"landmarks": lo.MapValues(current.Landmarks, func(landmark demotown.Landmark, _ demotown.LandmarkID) echo.Map {
			return echo.Map{"lat": landmark.Lat, "lng": landmark.Lng}
		}),
		"members": lo.Map(s.listMembers(), func(member *demofamily.Member, _ int) echo.Map {
			return echo.Map{"id": member.ID, "name": member.Name, "email": member.Email, "password": demofamily.Password}
		}),
	})
}

// controlMember hands a demo member to the simulated phone that is signed in as them: it sends
// their position and suspends their movement while the socket is open. For other users it closes
// the socket at once.
func (s *devServer) controlMember(c echo.Context) error {
	ctx := c.Request().Context()
	connection, err := new(websocket.Upgrader).Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return err
	}
	defer connection.Close()

	identity, err := s.app.Auth.Authenticate(ctx, c.QueryParam("token"))
	member, isMember := lo.Find(s.listMembers(), func(member *demofamily.Member) bool { return member.ID == identity.UserID })
	if err != nil || !isMember {
		return err
	}
	defer time.AfterFunc(controlReleaseDelay, member.SuspendMovement())

	fix, err := s.app.Locations.GetLatestFix(ctx, member.ID)
	if err == nil && fix != nil {
		err = connection.WriteJSON(echo.Map{"lat": fix.Lat, "lng": fix.Lng})
	}
	if err != nil {
		return err
	}
	_, _, _ = connection.ReadMessage() // The phone sends nothing, so this returns on closure.
	return nil
}
