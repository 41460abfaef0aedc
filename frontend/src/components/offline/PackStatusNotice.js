import { useTranslation } from 'react-i18next';
import { usePackActions } from '../../hooks/usePackActions';
import { getPackStatus } from '../../store/packs';
import Notice from '../ui/Notice';
import { STATUS_STYLES } from './packDisplay';
import { usePackDetail } from './usePackDetail';

export default function PackStatusNotice({ pack }) {
  const { t } = useTranslation();
  const { getMainAction } = usePackActions();
  const detail = usePackDetail(pack);
  const status = getPackStatus(pack);
  return (
    <Notice
      {...STATUS_STYLES[status]}
      title={t(`offline.notice.${status}`)}
      message={detail}
      action={getMainAction(pack)}
    />
  );
}
