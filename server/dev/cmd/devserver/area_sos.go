package main

func newSOSArea(*devServer) area {
	return area{}
}
