import { removeStop, reorderStops } from '@cavalcade/core/route/editing';
import { getDistinctStops } from '@cavalcade/core/route/roundTrip';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPlan } from '../../store/planner';
import Button from '../ui/Button';
import WrapRow from '../ui/WrapRow';

/** Reordering without a drag, for keyboards and screen readers, and removal. */
export default function StopOrderActions({ stop, onEdit }) {
  const { t } = useTranslation();
  const stops = getDistinctStops(useSelector(selectPlan).stops);
  const index = stops.findIndex(({ id }) => id === stop.id);
  const moveStop = (toIndex) => onEdit((plan) => reorderStops(plan, index, toIndex));
  return (
    <WrapRow>
      {index > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-up"
          label={t('planner.stop.earlier')}
          onPress={() => moveStop(index - 1)}
        />
      )}
      {index < stops.length - 1 && (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-down"
          label={t('planner.stop.later')}
          onPress={() => moveStop(index + 1)}
        />
      )}
      <Button
        isCompact
        variant="destructive"
        label={t('planner.stop.remove')}
        onPress={() => onEdit((plan) => removeStop(plan, stop.id))}
      />
    </WrapRow>
  );
}
