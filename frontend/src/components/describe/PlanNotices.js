import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import Notice from '../ui/Notice';

/** Where the drive differs from its description, and what the planner had to assume. */
export default function PlanNotices({ notices }) {
  const { t } = useTranslation();
  const units = useUnits();

  function formatNotice({ code, name, placeName, kind, direction, distanceM, durationS }) {
    const isAboutRoad = code === 'roadUnavoidable';
    return t(`describe.notices.${code}`, {
      name,
      placeName,
      road: isAboutRoad && t(`describe.roads.${kind}`),
      venue: kind && !isAboutRoad && t(`describe.venues.${kind}`),
      direction: direction && t(`describe.directions.${direction}`),
      distance: distanceM && formatDistance(distanceM, units),
      duration: durationS && formatDuration(durationS),
    });
  }

  return notices.map((notice, index) => (
    <Notice key={index} icon="information-outline" message={formatNotice(notice)} />
  ));
}
