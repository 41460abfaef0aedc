import { useTranslation } from 'react-i18next';
import Placeholder from '../ui/Placeholder';
import Section from '../ui/Section';
import ApprovalRequestCard from './ApprovalRequestCard';
import ApprovalSection from './ApprovalSection';

export default function ApprovedList({ requests, viewers, subjects }) {
  const { t } = useTranslation();
  if (requests.length + viewers.length + subjects.length === 0) {
    return (
      <Placeholder
        icon="account-check-outline"
        title={t('drives.privacy.emptyTitle')}
        message={t('drives.privacy.emptyMessage')}
      />
    );
  }
  return (
    <>
      {requests.length > 0 && (
        <Section title={t('drives.privacy.requests')}>
          {requests.map((request) => (
            <ApprovalRequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
      <ApprovalSection side="viewers" approvals={viewers} />
      <ApprovalSection side="subjects" approvals={subjects} />
    </>
  );
}
