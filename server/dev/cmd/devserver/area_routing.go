package main

func newRoutingArea(*devServer) area {
	return area{}
}
