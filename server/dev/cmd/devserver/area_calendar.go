package main

func newCalendarArea(*devServer) area {
	return area{}
}
