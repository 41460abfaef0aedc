import { getStopName } from '../../services/guidance/stopText';
import Icon from '../ui/Icon';
import NumberDisc from '../ui/NumberDisc';
import Row from '../ui/Row';

const STATUS_ICONS = {
  reached: { name: 'check-circle', color: 'positive' },
  skipped: { name: 'skip-next-circle', color: 'textSecondary' },
};

/** A row for `stop`. It shows `number` until the stop is reached or skipped. */
export default function StopStatusRow({ stop, number, ...rowProps }) {
  const iconProps = STATUS_ICONS[stop.status];
  const leading = iconProps ? <Icon size={30} {...iconProps} /> : <NumberDisc number={number} />;
  return <Row leading={leading} title={getStopName(stop)} {...rowProps} />;
}
