import { removeStop, updateStop } from '@cavalcade/core/route/editing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ScreenStatusBar from '../components/layout/ScreenStatusBar';
import MapSheet, { useMapSheetLayout } from '../components/map/MapSheet';
import ModePicker from '../components/planner/ModePicker';
import PlannerFooter from '../components/planner/PlannerFooter';
import PlannerMap from '../components/planner/PlannerMap';
import PlannerMapButtons from '../components/planner/PlannerMapButtons';
import PlannerSearch from '../components/planner/PlannerSearch';
import PlanSummary from '../components/planner/PlanSummary';
import RoutingStatus from '../components/planner/RoutingStatus';
import StopList from '../components/planner/StopList';
import StopSheet from '../components/planner/StopSheet';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { usePlannerCamera } from '../hooks/usePlannerCamera';
import { selectPlan } from '../store/planner';

export default function PlannerScreen() {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const { planner } = useServices();
  const { addStop } = usePlanEditor();
  const { stops } = useSelector(selectPlan);
  const { camera, showPlan, holdCamera, showLocation } = usePlannerCamera();
  const { mapInsets, contentStyle, Scroll } = useMapSheetLayout({ hasFooter: true });
  const [editedStopId, setEditedStopId] = useState(null);
  const editedStop = stops.find((stop) => stop.id === editedStopId);

  function addAndShowStop(place) {
    showPlan();
    addStop(place);
  }

  function selectStop(stopId) {
    if (!stops.find((stop) => stop.id === stopId).isShapingPoint) {
      setEditedStopId(stopId);
      return;
    }
    showMenu({
      title: t('planner.shaping.title'),
      items: [
        {
          icon: 'map-marker-outline',
          label: t('planner.shaping.makeStop'),
          onPress: () => convertToStop(stopId),
        },
        {
          icon: 'trash-can-outline',
          label: t('planner.stop.remove'),
          isDestructive: true,
          onPress: () => planner.editPlan((plan) => removeStop(plan, stopId)),
        },
      ],
    });
  }

  function convertToStop(stopId) {
    planner.editPlan((plan) => updateStop(plan, stopId, { isShapingPoint: false }));
    setEditedStopId(stopId);
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <PlannerMap
        camera={camera}
        padding={mapInsets}
        onTouch={holdCamera}
        onSelectStop={selectStop}
      />
      <PlannerMapButtons mapInsets={mapInsets} onLocate={showLocation} />
      <MapSheet footer={<PlannerFooter />}>
        <Scroll contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
          <PlanSummary />
          <RoutingStatus />
          <ModePicker onGenerateLoop={showPlan} />
          <StopList onAddStop={addAndShowStop} onSelectStop={selectStop} />
        </Scroll>
      </MapSheet>
      <PlannerSearch
        near={stops.at(-1) ?? camera?.center}
        mapInsets={mapInsets}
        onSelect={addAndShowStop}
      />
      {editedStop && <StopSheet stop={editedStop} onClose={() => setEditedStopId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
