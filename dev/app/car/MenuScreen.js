import Button from '@cavalcade/frontend/src/components/ui/Button';
import IconButton from '@cavalcade/frontend/src/components/ui/IconButton';
import Row from '@cavalcade/frontend/src/components/ui/Row';
import Text from '@cavalcade/frontend/src/components/ui/Text';
import { useTheme } from '@cavalcade/frontend/src/context/ThemeContext';
import { spacing } from '@cavalcade/frontend/src/theme/tokens';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

function renderSectionHeader({ section }) {
  return (
    <Text variant="overline" color="textSecondary" style={styles.sectionTitle}>
      {section.title}
    </Text>
  );
}

function renderItem({ item: { icon, label, subtitle, onPress } }) {
  return <Row icon={icon} title={label} subtitle={subtitle} onPress={onPress} />;
}

function renderButton({ label, isDestructive, onPress }) {
  const variant = isDestructive ? 'destructive' : 'secondary';
  return (
    <Button key={label} label={label} variant={variant} onPress={onPress} style={styles.button} />
  );
}

/** A list or a dialog, which covers the map. */
export default function MenuScreen({ menu }) {
  const screenStyle = [StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.card }];
  if (menu.type === 'dialog') {
    return (
      <View style={[screenStyle, styles.dialog]}>
        <Text variant="strong" align="center">
          {menu.message}
        </Text>
        <View style={styles.row}>{menu.buttons.map(renderButton)}</View>
      </View>
    );
  }
  return (
    <View style={screenStyle}>
      <View style={styles.row}>
        <IconButton icon="arrow-left" label="Back" variant="plain" onPress={menu.onClose} />
        <Text variant="strong">{menu.title}</Text>
      </View>
      <SectionList
        sections={menu.sections.map(({ title, items }) => ({ title, data: items }))}
        renderSectionHeader={renderSectionHeader}
        renderItem={renderItem}
        ListEmptyComponent={ActivityIndicator}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  button: { minWidth: 140 },
  sectionTitle: { paddingHorizontal: spacing.lg },
});
