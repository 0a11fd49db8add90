import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface DraftCardProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'accessibilityHint'> {
  icon: IconComponent;
  discardLabel: string;
  onOpen(): void;
  onDiscard(): void;
}

/** An unsaved bill or scan, with a button that discards it. */
export function DraftCard({ icon, discardLabel, onOpen, onDiscard, ...rowProps }: DraftCardProps) {
  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} tone="attention" />}
        trailing={null}
        onPress={onOpen}
        style={styles.row}
      />
      <IconButton icon={Trash} label={discardLabel} color="textSecondary" onPress={onDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingVertical: spacing.gutter, paddingLeft: spacing.gutter },
});
