import { getFlaggedRanges, getRangesLengthM } from '@cavalcade/core/route/ranges';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import Notice from '../ui/Notice';

const ICONS_BY_CODE = {
  allUnmatched: 'vector-polyline',
  gapsJoined: 'transit-connection-horizontal',
  placesLookedUp: 'map-search-outline',
  pointsReadAsLine: 'vector-polyline',
  roadsCalculated: 'routes',
  singleStop: 'map-marker-plus-outline',
  stopsReduced: 'map-marker-off-outline',
  unmatched: 'vector-polyline',
  waypointsLeftOut: 'map-marker-off-outline',
};

function listMatchNotices(draft) {
  const ranges = getFlaggedRanges(draft, 'isUnmatched');
  if (ranges.length === 0) return [];
  if (draft.spans.every((span) => span.isUnmatched)) return [{ code: 'allUnmatched' }];
  return [{ code: 'unmatched', distanceM: getRangesLengthM(ranges) }];
}

/** Says how `draft` differs from its source. `notices` are the server's. */
export default function ImportNotices({ draft, notices }) {
  const { t } = useTranslation();
  const units = useUnits();
  const matchNotices = listMatchNotices(draft);
  const isFullyMatched = draft.legs.some((leg) => leg.isFixed) && matchNotices.length === 0;

  function formatNames({ names = [], count }) {
    if (names.length === 0 || names.length === count) return names.join(' · ');
    return [...names, t('imports.notices.moreNames', { count: count - names.length })].join(' · ');
  }

  function renderNotice(notice) {
    const { code, count, distanceM = 0 } = notice;
    const values = { count, distance: formatDistance(distanceM, units) };
    const lines = [formatNames(notice), t(`imports.notices.${code}.message`, values)];
    return (
      <Notice
        key={code}
        icon={ICONS_BY_CODE[code]}
        title={t(`imports.notices.${code}.title`, values)}
        message={lines.filter(Boolean).join('\n')}
      />
    );
  }

  return (
    <>
      {isFullyMatched && (
        <Notice tone="positive" icon="check-circle-outline" title={t('imports.preview.matched')} />
      )}
      {[...matchNotices, ...notices].map(renderNotice)}
    </>
  );
}
