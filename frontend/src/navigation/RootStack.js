import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import ArrivalScreen from '../screens/ArrivalScreen';
import AttendeesScreen from '../screens/AttendeesScreen';
import ConditionsScreen from '../screens/ConditionsScreen';
import CreditsScreen from '../screens/CreditsScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import DescribeDriveScreen from '../screens/DescribeDriveScreen';
import DownloadsScreen from '../screens/DownloadsScreen';
import DriveDetailScreen from '../screens/DriveDetailScreen';
import DriveFormScreen from '../screens/DriveFormScreen';
import DriveInviteScreen from '../screens/DriveInviteScreen';
import DrivingSettingsScreen from '../screens/DrivingSettingsScreen';
import EmailSignInScreen from '../screens/EmailSignInScreen';
import EventDetailScreen from '../screens/EventDetailScreen';
import EventMapScreen from '../screens/EventMapScreen';
import GarageScreen from '../screens/GarageScreen';
import GroupScreen from '../screens/GroupScreen';
import ImportScreen from '../screens/ImportScreen';
import JoinDriveScreen from '../screens/JoinDriveScreen';
import MyReviewsScreen from '../screens/MyReviewsScreen';
import NavigationScreen from '../screens/NavigationScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PlannerScreen from '../screens/PlannerScreen';
import Preview3dScreen from '../screens/Preview3dScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RecordScreen from '../screens/RecordScreen';
import RecordingDetailScreen from '../screens/RecordingDetailScreen';
import RoadDetailScreen from '../screens/RoadDetailScreen';
import RouteDetailScreen from '../screens/RouteDetailScreen';
import StartDriveScreen from '../screens/StartDriveScreen';
import SubscriptionScreen from '../screens/SubscriptionScreen';
import TurnListScreen from '../screens/TurnListScreen';
import UnsentChangesScreen from '../screens/UnsentChangesScreen';
import VehicleFormScreen from '../screens/VehicleFormScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { selectAccountId } from '../store/session';
import Home from './Home';

const Stack = createNativeStackNavigator();
const ROTATING = { orientation: 'default' };

export default function RootStack() {
  const accountId = useSelector(selectAccountId);
  // A change of `navigationKey` closes the group's screens. An invitation stays open across sign-in.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name="JoinDrive" component={JoinDriveScreen} />
      <Stack.Group navigationKey={accountId}>
        <Stack.Screen name="SignIn" component={WelcomeScreen} />
        <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="DriveDetail" component={DriveDetailScreen} />
        <Stack.Screen name="DriveForm" component={DriveFormScreen} />
        <Stack.Screen name="Attendees" component={AttendeesScreen} />
        <Stack.Screen name="DriveInvite" component={DriveInviteScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="StartDrive" component={StartDriveScreen} />
        <Stack.Screen name="Arrival" component={ArrivalScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
        <Stack.Screen name="DrivingSettings" component={DrivingSettingsScreen} />
        <Stack.Screen name="Planner" component={PlannerScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="DescribeDrive" component={DescribeDriveScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="RoadDetail" component={RoadDetailScreen} />
        <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="EventMap" component={EventMapScreen} />
        <Stack.Screen name="Conditions" component={ConditionsScreen} />
        <Stack.Screen
          name="Navigation"
          component={NavigationScreen}
          options={{ ...ROTATING, gestureEnabled: false }}
        />
        <Stack.Screen name="TurnList" component={TurnListScreen} options={ROTATING} />
        <Stack.Screen name="Group" component={GroupScreen} options={ROTATING} />
        <Stack.Screen name="Preview3d" component={Preview3dScreen} options={ROTATING} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
