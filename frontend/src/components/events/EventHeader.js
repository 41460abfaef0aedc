import { useTranslation } from 'react-i18next';
import { usePagePadding } from '../../hooks/usePagePadding';
import { spacing } from '../../theme/tokens';
import { EVENT_ICONS, formatLocality } from '../../utils/eventDisplay';
import CoverHeader from '../layout/CoverHeader';
import Badge from '../ui/Badge';
import EventCover from './EventCover';

const HEADER_HEIGHT = 220;

export default function EventHeader({ event }) {
  const { t } = useTranslation();
  const { paddingRight } = usePagePadding();
  const { kind, title } = event;
  return (
    <CoverHeader
      height={HEADER_HEIGHT}
      title={title}
      subtitle={event.city && formatLocality(event)}
      badge={<Badge label={t(`events.kinds.${kind}`)} icon={EVENT_ICONS[kind]} />}
      cover={<EventCover kind={kind} title={title} insetRight={paddingRight - spacing.xl} />}
    />
  );
}
