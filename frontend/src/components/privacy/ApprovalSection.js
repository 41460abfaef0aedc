import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useRevokeApproval } from '../../queries/approvals';
import IconButton from '../ui/IconButton';
import PersonAvatar from '../ui/PersonAvatar';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';

/** `side` is 'viewers', who see the user's name, or 'subjects', whose name the user sees. */
export default function ApprovalSection({ side, approvals }) {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const revokeApproval = useRevokeApproval();

  async function confirmRevocation(approval) {
    const isConfirmed = await askConfirmation({
      title: t('drives.privacy.revokeTitle', { name: approval.name }),
      message: t(`drives.privacy.revokeMessage.${side}`),
      confirmLabel: t('drives.privacy.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeApproval.mutate(approval);
  }

  if (approvals.length === 0) return null;
  return (
    <Section title={t(`drives.privacy.${side}`)}>
      <RowGroup>
        {approvals.map((approval) => (
          <Row
            key={approval.id}
            leading={<PersonAvatar name={approval.name} />}
            title={approval.name}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('drives.privacy.revoke', { name: approval.name })}
                onPress={() => confirmRevocation(approval)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
