import { getRangesLengthM } from '@cavalcade/core/route/ranges';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePackDownload } from '../../hooks/usePackDownload';
import { useUnits } from '../../hooks/useUnits';
import { selectPack } from '../../store/packs';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import { formatRange } from './conditionsDisplay';

const MAX_LISTED_GAP_COUNT = 3;

function CoverageRow({ gaps, sources }) {
  const { t } = useTranslation();
  const units = useUnits();
  if (!gaps) {
    return (
      <Row
        icon="signal-cellular-outline"
        title={t('conditions.coverage.unknownTitle')}
        subtitle={t('conditions.coverage.unknownMessage')}
      />
    );
  }
  const provenance = sources
    ? t('conditions.coverage.source', { sources: sources.join(', ') })
    : t('conditions.coverage.estimate');
  if (gaps.length === 0) {
    return (
      <Row icon="signal" title={t('conditions.coverage.coveredTitle')} subtitle={provenance} />
    );
  }
  const distance = formatDistance(getRangesLengthM(gaps), units);
  const ranges = gaps.slice(0, MAX_LISTED_GAP_COUNT).map((gap) => formatRange(gap, units));
  const unlistedCount = gaps.length - ranges.length;
  if (unlistedCount > 0) ranges.push(t('conditions.coverage.more', { count: unlistedCount }));
  return (
    <Row
      icon="signal-off"
      title={t('conditions.coverage.gapsTitle', { distance })}
      subtitle={`${ranges.join(' · ')}\n${provenance}`}
    />
  );
}

/** Where `route` has poor signal, with an offer to download it while the phone has no pack of it. */
export default function CoverageSummary({ route }) {
  const { t } = useTranslation();
  const downloadPack = usePackDownload();
  const hasPack = useSelector((state) => Boolean(selectPack(state, route.id)));
  const isDownloadOffered = Boolean(route.id) && route.coverageGaps?.length > 0 && !hasPack;

  return (
    <RowGroup>
      <CoverageRow gaps={route.coverageGaps} sources={route.coverageSources} />
      {isDownloadOffered && (
        <Row
          icon="download-outline"
          title={t('conditions.coverage.download')}
          subtitle={t('conditions.coverage.downloadHint')}
          onPress={() => downloadPack(route)}
        />
      )}
    </RowGroup>
  );
}
