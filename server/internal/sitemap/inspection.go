package sitemap

import (
	"context"

	"rankline/server/internal/sitemap/pageurl"
)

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
		if err := s.Evidence.SaveInspection(ctx, site, pageURL.Hash(), inspection.toEvidence()); err != nil {
			return err
		}
		return s.Evidence.AddUsage(ctx, site, inspection.CheckedAt, 1)
	})
	return inspection, nil
}

func (s *Service) fetchInspection(ctx context.Context, accessToken string, site Site, pageURL pageurl.URL) (Inspection, error) {
	inspection, err := s.Google.InspectURL(ctx, accessToken, site.SiteURL, pageURL.Address)
	inspection.CheckedAt = s.Now()
	return inspection, err
}

func (i Inspection) toEvidence() Evidence {
	evidence := Evidence{State: StateNotIndexed, CoverageState: i.CoverageState, CheckedAt: i.CheckedAt}
	if i.Verdict == VerdictPass {
		evidence.State = StateIndexed
	}
	return evidence
}
