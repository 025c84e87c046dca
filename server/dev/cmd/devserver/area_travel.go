package main

func newTravelArea(*devServer) area {
	return area{}
}
