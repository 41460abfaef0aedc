import Button from '@cavalcade/frontend/src/components/ui/Button';
import Text from '@cavalcade/frontend/src/components/ui/Text';
import { formatEstimate } from './estimateText';
import TemplateCard from './TemplateCard';

export default function PreviewCard({ preview }) {
  return (
    <TemplateCard>
      <Text variant="strong">{preview.title}</Text>
      <Text variant="caption">{preview.detail}</Text>
      <Text variant="label" color="textSecondary">
        {formatEstimate(preview.estimate)}
      </Text>
      <Button isCompact {...preview.startButton} />
      <Button isCompact variant="secondary" label="Back" onPress={preview.onClose} />
    </TemplateCard>
  );
}
