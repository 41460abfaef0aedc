import GroupContent from '../components/group/GroupContent';
import DrivingMode from '../components/guidance/DrivingMode';

export default function GroupScreen({ route }) {
  return (
    <DrivingMode>
      <GroupContent driveId={route.params.driveId} />
    </DrivingMode>
  );
}
