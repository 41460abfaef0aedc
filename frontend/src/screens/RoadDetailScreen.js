import { useTranslation } from 'react-i18next';
import RoadActions from '../components/discover/RoadActions';
import RoadFacts from '../components/discover/RoadFacts';
import RoadReviews from '../components/discover/RoadReviews';
import RoadStats from '../components/discover/RoadStats';
import AppHeader from '../components/layout/AppHeader';
import CoverHeader from '../components/layout/CoverHeader';
import Screen from '../components/layout/Screen';
import SyncNotice from '../components/layout/SyncNotice';
import HeaderCover from '../components/route/HeaderCover';
import Badge from '../components/ui/Badge';
import Card from '../components/ui/Card';
import QueryState from '../components/ui/QueryState';
import Text from '../components/ui/Text';
import { useRoadReviews } from '../queries/reviews';
import { useRoad } from '../queries/roads';
import { joinDetails } from '../utils/joinDetails';
import { describeCurves } from '../utils/roadDisplay';

export default function RoadDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  const roadQuery = useRoad(params.roadId);
  const reviewsQuery = useRoadReviews(params.roadId);
  const road = roadQuery.data;

  if (!road) {
    return (
      <Screen header={<AppHeader title={t('discover.detail.title')} />}>
        <QueryState query={roadQuery} skeletonHeights={[72, 280, 110]} />
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={() => Promise.all([roadQuery.refetch(), reviewsQuery.refetch()])}
      coverHeader={
        <CoverHeader
          title={road.name}
          subtitle={joinDetails([road.roadRef !== road.name && road.roadRef, road.region])}
          badge={
            <Badge label={road.curated ? t('discover.detail.curated') : describeCurves(road)} />
          }
          cover={<HeaderCover geometry={road.geometry} />}
        />
      }
      footer={<RoadActions road={road} />}
    >
      <SyncNotice />
      <RoadStats road={road} />
      {road.description && (
        <Card>
          <Text>{road.description}</Text>
        </Card>
      )}
      <RoadFacts road={road} />
      <RoadReviews road={road} query={reviewsQuery} />
    </Screen>
  );
}
