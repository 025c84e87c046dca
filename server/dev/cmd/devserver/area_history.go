package main

func newHistoryArea(*devServer) area {
	return area{}
}
