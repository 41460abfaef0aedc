import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { navigationRef } from '../../navigation/navigationRef';
import { selectGuidanceSession } from '../../store/guidance';
import { selectAccountId } from '../../store/session';

const SCREEN_NAMES = { navigation: 'Navigation', recording: 'Record' };

function createOpenAction(screenName) {
  const openNames = navigationRef.getRootState().routes.map((route) => route.name);
  if (openNames.includes(screenName)) return StackActions.popTo(screenName);
  if (openNames.at(-1) === 'StartDrive') return StackActions.replace(screenName);
  return StackActions.push(screenName);
}

/**
 * Offers to resume the session that a killed app left behind. It also opens the screen of every
 * session that begins, whether on the Start screen, from this offer or in the car.
 */
export default function ResumePrompt() {
  const { t } = useTranslation();
  const { guidance, location } = useServices();
  const { showMenu, showError } = useOverlays();
  const accountId = useSelector(selectAccountId);
  const { id: sessionId, kind } = useSelector(selectGuidanceSession) ?? {};

  useEffect(() => {
    if (sessionId) navigationRef.dispatch(createOpenAction(SCREEN_NAMES[kind]));
  }, [accountId, sessionId, kind]);

  // Closing the menu decides nothing: a stray tap must not end a drive.
  useEffect(() => {
    async function offerResume() {
      const session = await guidance.findSavedSession();
      if (!session) return;
      const resumeItem = {
        icon: 'play',
        label: t('guidance.resume.confirm'),
        subtitle: t(`guidance.resume.${session.kind}`, { title: session.title }),
        onPress: () =>
          location.requestPermission().then(guidance.resume).catch(showError).then(offerResume),
      };
      const endItem = {
        icon: 'flag-checkered',
        label: t('guidance.end.confirm'),
        subtitle: session.isRecording ? t('guidance.resume.endDetail') : undefined,
        isDestructive: true,
        onPress: () => guidance.discardSavedSession().catch(showError),
      };
      showMenu({ title: t('guidance.resume.title'), items: [resumeItem, endItem] });
    }
    offerResume().catch(showError);
  }, [accountId, guidance, location, showError, showMenu, t]);

  return null;
}
