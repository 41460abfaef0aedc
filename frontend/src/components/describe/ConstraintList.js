import { useUnits } from '../../hooks/useUnits';
import Badge from '../ui/Badge';
import BadgeCard from './BadgeCard';
import { listConstraintBadges } from './constraintBadges';

export default function ConstraintList({ constraints }) {
  const units = useUnits();
  return (
    <BadgeCard>
      {listConstraintBadges(constraints, units).map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </BadgeCard>
  );
}
