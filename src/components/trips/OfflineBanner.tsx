import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/useSession';
import { Banner } from '../common/Banner';

/** For a screen whose main action needs a connection. Renders nothing while online. */
export function OfflineBanner({ title }: { title: string }) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="attention" icon={WifiOff} title={title} />;
}
