package sitemap

import (
	"context"
	"time"

	"rankline/server/internal/sitemap/pageurl"
)

// resultLifetime is how long Google's whole answer is stored. Its Evidence stays.
const resultLifetime = 24 * time.Hour

// InspectURL asks Google about rawURL. It answers even if the result cannot be
// stored, and it may use the inspections that batch checks leave in reserve.
func (s *Service) InspectURL(ctx context.Context, accessToken string, site Site, rawURL string) (Inspection, error) {
	pageURL, err := parseURLInProperty(site.SiteURL, "url", rawURL)
	if err != nil {
		return Inspection{}, err
	}
	inspection, err := s.fetchInspection(ctx, accessToken, site, pageURL)
	if err != nil {
		return Inspection{}, err
	}
	s.runOptionalWrite(ctx, func(ctx context.Context) error {
		if err := s.Evidence.SaveInspection(ctx, site, pageURL.Hash(), inspection); err != nil {
			return err
		}
		return s.Evidence.AddUsage(ctx, site, inspection.CheckedAt, 1)
	})
	return inspection, nil
}

// FindStoredInspection returns the latest inspection of rawURL, manual or of a
// batch check, or nil if there is none within resultLifetime.
func (s *Service) FindStoredInspection(ctx context.Context, site Site, rawURL string) (*Inspection, error) {
	pageURL, err := parseURLInProperty(site.SiteURL, "url", rawURL)
	if err != nil {
		return nil, err
	}
	return s.Evidence.FindInspection(ctx, site, pageURL.Hash(), s.Now().Add(-resultLifetime))
}

// ClearExpiredResults reduces the inspections past resultLifetime to their Evidence.
func (s *Service) ClearExpiredResults(ctx context.Context) error {
	return s.Evidence.ClearInspectionResults(ctx, s.Now().Add(-resultLifetime))
}

func (s *Service) fetchInspection(ctx context.Context, accessToken string, site Site, pageURL pageurl.URL) (Inspection, error) {
	inspection, err := s.Google.InspectURL(ctx, accessToken, site.SiteURL, pageURL.Address)
	inspection.CheckedAt = s.Now()
	return inspection, err
}

// ToEvidence returns what the inspection proves about its page.
func (i Inspection) ToEvidence() Evidence {
	evidence := Evidence{State: StateNotIndexed, CoverageState: i.CoverageState, CheckedAt: i.CheckedAt}
	if i.Verdict == VerdictPass {
		evidence.State = StateIndexed
	}
	return evidence
}
