package main

func newPlacesArea(*devServer) area {
	return area{}
}
