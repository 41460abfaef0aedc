import { useState } from 'react';
import VehicleForm from '../components/garage/VehicleForm';
import { useVehicles } from '../queries/vehicles';

export default function VehicleFormScreen({ route }) {
  const { data: vehicles } = useVehicles();
  // Read once from the list that opened this screen, so that a refresh or a deletion keeps the form.
  const [savedVehicle] = useState(() => vehicles?.find(({ id }) => id === route.params?.vehicleId));
  return <VehicleForm savedVehicle={savedVehicle} />;
}
