import { useSelector } from 'react-redux';
import { useMe } from '../queries/me';
import DisplayNameScreen from '../screens/DisplayNameScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { selectAccountId, selectGuestDrives, selectIsSignedIn } from '../store/session';
import HomeTabs from './HomeTabs';

/** The bottom of the stack: Welcome, then the name of a new user, then the tabs. */
export default function Home() {
  const accountId = useSelector(selectAccountId);
  const isSignedIn = useSelector(selectIsSignedIn);
  const guestDrives = useSelector(selectGuestDrives);
  const { data: user } = useMe();
  if (!isSignedIn && guestDrives.length === 0) return <WelcomeScreen />;
  if (isSignedIn && user?.displayName === '') return <DisplayNameScreen />;
  return <HomeTabs key={accountId} />;
}
