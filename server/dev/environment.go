package main

import (
	"cmp"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
)

// buildEnvironment returns the process environment over the development defaults.
func buildEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":                "postgres:///highbeam_dev",
		"PUBLIC_URL":                  "http://localhost:" + cmp.Or(os.Getenv("PORT"), "8080"),
		"AUTH_SECRET":                 "highbeam-development-secret-not-for-production",
		"OPERATOR_NAME":               "Highbeam Development",
		"SFU_PORT":                    "0",
		"OPERATOR_CONTACT":            "support@example.com",
		"SIGN_IN_HOURLY_SENDS_PER_IP": "10000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	// Some shells export HOST as the machine's name, which would expose the test logins.
	environment["HOST"] = "127.0.0.1"
	if *isLAN {
		environment["HOST"] = "0.0.0.0"
	}
	environment["SFU_HOST"] = environment["HOST"]
	return environment
}

// getGameOrigin returns the origin of the server that `npm run dev` starts for Depot Dash.
func getGameOrigin() string {
	return cmp.Or(os.Getenv("GAME_ORIGIN"), "http://localhost:8083")
}
