import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useUnits } from '../../hooks/useUnits';
import { describeNotice } from '../../services/live/noticeText';
import { selectConnectionStatus, selectGroupNotices } from '../../store/live';
import Notice from '../ui/Notice';

export default function GroupNotices() {
  const { t } = useTranslation();
  const { live } = useServices();
  const units = useUnits();
  const notices = useSelector(selectGroupNotices);
  const isReconnecting = useSelector(selectConnectionStatus) === 'reconnecting';
  return (
    <>
      {isReconnecting && (
        <Notice
          icon="signal-off"
          tone="neutral"
          title={t('noSignal')}
          message={t('group.states.reconnectingMessage')}
          action={{ label: t('retry'), onPress: live.reconnectNow }}
        />
      )}
      {notices.map((notice) => {
        const { icon, title, detail } = describeNotice(notice, units);
        const tone = notice.type === 'regroup' ? 'positive' : 'caution';
        return <Notice key={notice.type} icon={icon} tone={tone} title={title} message={detail} />;
      })}
    </>
  );
}
