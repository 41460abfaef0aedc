import { useTranslation } from 'react-i18next';
import { useAnswerApprovalRequest } from '../../queries/approvals';
import RequestCard from '../drive/RequestCard';
import PersonAvatar from '../ui/PersonAvatar';

export default function ApprovalRequestCard({ request }) {
  const { t } = useTranslation();
  const answerRequest = useAnswerApprovalRequest();

  function createAction(answer, label) {
    return {
      label,
      isDisabled: answerRequest.isPending || answerRequest.isSuccess,
      onPress: () => answerRequest.mutate({ request, answer }),
    };
  }

  return (
    <RequestCard
      leading={<PersonAvatar name={request.name} />}
      title={t('drives.privacy.requestTitle', { name: request.name })}
      subtitle={t('drives.privacy.requestMessage', { driveTitle: request.driveTitle })}
      acceptAction={createAction('accept', t('drives.privacy.approve'))}
      declineAction={createAction('decline', t('drives.privacy.decline'))}
    />
  );
}
