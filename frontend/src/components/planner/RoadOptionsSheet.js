import { getRouteOptions } from '@cavalcade/core/route/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { selectPlan } from '../../store/planner';
import Button from '../ui/Button';
import ModalSheet from '../ui/ModalSheet';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';

const OPTION_ICONS = {
  avoidMotorways: 'highway',
  avoidTolls: 'cash',
  avoidFerries: 'ferry',
  allowUnpaved: 'texture',
};

export default function RoadOptionsSheet({ onClose }) {
  const { t } = useTranslation();
  const { setRouting } = usePlanEditor();
  const initialOptions = getRouteOptions(useSelector(selectPlan));
  const [options, setOptions] = useState(initialOptions);

  function applyOptions() {
    onClose();
    if (!shallowEqual(options, initialOptions)) setRouting(options);
  }

  return (
    <ModalSheet
      title={t('planner.menu.options')}
      onClose={applyOptions}
      footer={<Button label={t('done')} onPress={applyOptions} />}
    >
      <RowGroup>
        {Object.entries(OPTION_ICONS).map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`planner.options.${name}`)}
            value={options[name]}
            onChange={(value) => setOptions({ ...options, [name]: value })}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
