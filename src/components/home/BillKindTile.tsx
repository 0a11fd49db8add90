import Divide from 'lucide-react-native/icons/divide';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Bill } from '../../../domain/documents/bill';
import { IconTile } from '../common/IconTile';

const TILES = {
  receipt: { icon: ReceiptText, tone: 'accent' },
  amount: { icon: Divide, tone: 'info' },
} as const;

export function BillKindTile({ kind, size }: { kind: Bill['kind']; size?: number }) {
  return <IconTile {...TILES[kind]} size={size} />;
}
