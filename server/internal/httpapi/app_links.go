package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"
)

// AppRedirectPath is the App Link and Universal Link that ends a sign-in.
const AppRedirectPath = "/auth/app"

// applicationID is the Android package name and the iOS bundle identifier.
const applicationID = "app.rankline"

// AppLinks identifies the signed apps that may receive AppRedirectPath.
type AppLinks struct {
	AppleTeamID             string
	AndroidCertFingerprints []string
}

// mountAppLinks adds the routes that phones' operating systems and browsers
// request. The app never calls them, so they are not in openapi.yaml.
func mountAppLinks(router chi.Router, links AppLinks) {
	// A browser shows this page only if the system did not hand the link to the app.
	router.Get(AppRedirectPath, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		_ = messageTemplate.Execute(w, messagePage{
			Headline: "Sign-in didn’t reach the app",
			Message:  "Return to Rankline and try again.",
		})
	})
	if links.AppleTeamID != "" {
		router.Get("/.well-known/apple-app-site-association", serveJSON(map[string]any{
			"webcredentials": map[string]any{"apps": []string{links.AppleTeamID + "." + applicationID}},
		}))
	}
	if len(links.AndroidCertFingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", serveJSON([]map[string]any{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": map[string]any{
				"namespace":                "android_app",
				"package_name":             applicationID,
				"sha256_cert_fingerprints": links.AndroidCertFingerprints,
			},
		}}))
	}
}

func serveJSON(body any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) { writeJSON(w, http.StatusOK, body) }
}
