import { ROUTE_MODES } from '@cavalcade/core/schemas/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { selectPlan } from '../../store/planner';
import SegmentPicker from '../ui/SegmentPicker';
import LoopControls from './LoopControls';

/** Choosing Loop only shows its controls. The plan changes when a loop is generated. */
export default function ModePicker({ onGenerateLoop }) {
  const { t } = useTranslation();
  const { mode } = useSelector(selectPlan);
  const { setRouting } = usePlanEditor();
  const [isLoopChosen, setIsLoopChosen] = useState(false);
  const shownMode = isLoopChosen ? 'loop' : mode;

  function changeMode(newMode) {
    setIsLoopChosen(newMode === 'loop');
    if (newMode !== 'loop' && newMode !== mode) setRouting({ mode: newMode });
  }

  return (
    <>
      <SegmentPicker
        label={t('planner.mode')}
        options={ROUTE_MODES.map((value) => ({ value, label: t(`planner.modes.${value}`) }))}
        value={shownMode}
        onChange={changeMode}
      />
      {shownMode === 'loop' && <LoopControls onGenerate={onGenerateLoop} />}
    </>
  );
}
