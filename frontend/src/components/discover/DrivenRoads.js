import { useTranslation } from 'react-i18next';
import { useDrivenRoads } from '../../queries/roads';
import Section from '../ui/Section';
import OwnReviewCard from './OwnReviewCard';

/** Offers a review of each listed road along the trip `geometry`, once they are known. */
export default function DrivenRoads({ geometry }) {
  const { t } = useTranslation();
  const { data: roads = [] } = useDrivenRoads(geometry);
  if (roads.length === 0) return null;
  return (
    <Section title={t('discover.review.driven')}>
      {roads.map((road) => (
        <OwnReviewCard key={road.id} road={road} title={road.name} />
      ))}
    </Section>
  );
}
