package main

func newChatArea(*devServer) area {
	return area{}
}
