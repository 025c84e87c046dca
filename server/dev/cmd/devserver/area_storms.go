package main

func newStormsArea(*devServer) area {
	return area{}
}
