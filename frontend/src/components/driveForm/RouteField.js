import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useUnits } from '../../hooks/useUnits';
import { formatRouteTotals } from '../../utils/driveDisplay';
import ThumbnailCard from '../route/ThumbnailCard';
import IconButton from '../ui/IconButton';
import ModalSheet from '../ui/ModalSheet';
import RouteChooser from './RouteChooser';

/** The chosen route. A live drive cannot change to another one (`isLocked`). */
export default function RouteField({ route, isLocked, onChoose }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { showToast } = useOverlays();
  const [isChoosing, setIsChoosing] = useState(false);

  function openChooser() {
    if (isLocked) showToast(t('drives.errors.driveLive'));
    else setIsChoosing(true);
  }

  function chooseRoute(summary) {
    setIsChoosing(false);
    onChoose(summary);
  }

  return (
    <>
      <ThumbnailCard
        geometry={route.coverGeometry}
        title={route.title}
        subtitle={formatRouteTotals(route, units)}
        action={
          !isLocked && (
            <IconButton
              variant="plain"
              icon="swap-horizontal"
              label={t('drives.form.changeRoute')}
              onPress={openChooser}
            />
          )
        }
        onPress={openChooser}
      />
      {isChoosing && (
        <ModalSheet title={t('drives.form.chooseRoute')} onClose={() => setIsChoosing(false)}>
          <RouteChooser onChoose={chooseRoute} />
        </ModalSheet>
      )}
    </>
  );
}
