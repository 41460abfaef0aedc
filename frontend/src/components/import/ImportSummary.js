import { View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { formatRouteTotals } from '../../utils/driveDisplay';
import RouteStopList from '../route/RouteStopList';
import Text from '../ui/Text';
import ImportNotices from './ImportNotices';
import PartPicker from './PartPicker';

export default function ImportSummary({ reply, onSelectPart }) {
  const units = useUnits();
  const { title, geometry, notices, parts, partIndex } = reply;
  return (
    <>
      <View>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {geometry !== null && (
          <Text variant="strong" color="textSecondary">
            {formatRouteTotals(reply, units)}
          </Text>
        )}
      </View>
      {parts.length > 1 && (
        <PartPicker parts={parts} partIndex={partIndex} onSelect={onSelectPart} />
      )}
      <ImportNotices draft={reply} notices={notices} />
      <RouteStopList route={reply} />
    </>
  );
}
