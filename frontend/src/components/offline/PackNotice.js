import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useIsFreeUser } from '../../hooks/useIsFreeUser';
import { selectPack } from '../../store/packs';
import LapsedNotice from './LapsedNotice';
import PackStatusNotice from './PackStatusNotice';

/** The state of the offline pack of `route`, if this device has one. */
export default function PackNotice({ route }) {
  const { packs } = useServices();
  const pack = useSelector((state) => selectPack(state, route.id));
  const isFreeUser = useIsFreeUser();

  useEffect(() => {
    packs.verifyPack(route.id);
  }, [packs, route.id]);

  if (!pack) return null;
  return isFreeUser ? <LapsedNotice /> : <PackStatusNotice pack={pack} />;
}
