import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createCoverGeometry } from '@cavalcade/core/route/cover';
import { getDistinctStops } from '@cavalcade/core/route/roundTrip';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissKey } from '../../hooks/useDismissKey';
import CoverHeader from '../layout/CoverHeader';
import Screen from '../layout/Screen';
import HeaderCover from '../route/HeaderCover';
import RouteStats from '../route/RouteStats';
import RouteStopList from '../route/RouteStopList';
import RouteTraits from '../route/RouteTraits';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';
import WrapRow from '../ui/WrapRow';
import BadgeCard from './BadgeCard';
import ConstraintList from './ConstraintList';
import PlanNotices from './PlanNotices';
import QuotaLine from './QuotaLine';

export default function DescribedDrive({ draft, onEdit, onOpen }) {
  const { t } = useTranslation();
  const { title, geometry, stops, understood, ignored, notices } = draft;
  const coverGeometry = useMemo(() => createCoverGeometry(decodePolyline(geometry)), [geometry]);
  useDismissKey(onEdit);
  return (
    <Screen
      coverHeader={
        <CoverHeader
          title={title}
          badge={<Badge label={t('describe.result.badge')} />}
          cover={<HeaderCover geometry={coverGeometry} stops={stops} />}
          onBack={onEdit}
          actions={
            <IconButton
              icon="pencil-outline"
              variant="onBrand"
              label={t('describe.result.edit')}
              onPress={onEdit}
            />
          }
        />
      }
      footer={
        <>
          <QuotaLine />
          <Button label={t('describe.result.open')} onPress={onOpen} />
        </>
      }
    >
      <RouteStats route={{ ...draft, stopCount: getDistinctStops(stops).length }} />
      <WrapRow>
        <RouteTraits route={draft} />
      </WrapRow>
      <PlanNotices notices={notices} />
      <Section
        title={t('describe.result.understood')}
        footnote={ignored.length + notices.length === 0 && t('describe.result.nothingIgnored')}
      >
        <ConstraintList constraints={understood} />
      </Section>
      {ignored.length > 0 && (
        <Section title={t('describe.result.ignored')} footnote={t('describe.result.ignoredNote')}>
          <BadgeCard>
            {ignored.map((phrase) => (
              <Badge
                key={phrase}
                tone="neutral"
                label={t('describe.result.ignoredPhrase', { phrase })}
              />
            ))}
          </BadgeCard>
        </Section>
      )}
      <Section title={t('stats.stops')}>
        <RouteStopList route={draft} />
      </Section>
    </Screen>
  );
}
