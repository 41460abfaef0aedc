/** A link fetcher that answers from `redirects` (URL to location) and `record`, and logs requests. */
export function createStubLinkFetcher({ redirects = {}, record } = {}) {
  const requests = [];
  return {
    requests,
    async fetchRedirectLocation(url) {
      requests.push(url);
      return redirects[url] ?? null;
    },
    async fetchRideWithGpsRecord(request) {
      requests.push(request);
      return record;
    },
  };
}
