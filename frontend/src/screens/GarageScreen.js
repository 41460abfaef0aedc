import { useTranslation } from 'react-i18next';
import VehicleCard from '../components/garage/VehicleCard';
import AppHeader from '../components/layout/AppHeader';
import ListScreen from '../components/layout/ListScreen';
import SyncNotice from '../components/layout/SyncNotice';
import Placeholder from '../components/ui/Placeholder';
import { useVehicles } from '../queries/vehicles';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const addAction = {
    label: t('garage.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('VehicleForm'),
  };

  return (
    <ListScreen
      header={<AppHeader title={t('garage.title')} />}
      listHeader={<SyncNotice hasContent={Boolean(vehicles.data)} />}
      query={vehicles}
      skeletonHeights={[260, 260]}
      floatingAction={vehicles.data?.length > 0 && addAction}
      empty={
        <Placeholder
          icon="garage-variant"
          title={t('garage.emptyTitle')}
          message={t('garage.emptyMessage')}
          action={addAction}
        />
      }
      renderItem={({ item }) => (
        <VehicleCard
          vehicle={item}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: item.id })}
        />
      )}
    />
  );
}
