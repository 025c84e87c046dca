package main

import (
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
)

func newAccountsArea(*devServer) area {
	return area{
		configure: func(_ *config.Config, dependencies *app.Dependencies) {
			dependencies.BillingProvider = &fake.BillingProvider{}
		},
	}
}
