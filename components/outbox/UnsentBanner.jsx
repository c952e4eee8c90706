import { useNavigation } from '@react-navigation/native';
import { counted } from '@transom/domain/text';
import { color } from '@/constants/theme';
import { useMinute } from '@/hooks/useMinute';
import { useOnline } from '@/hooks/useOnline';
import { useQueuedItems } from '@/hooks/useOutbox';
import { Icon } from '../Icon';
import { Notice } from '../Panel';

const USUALLY_SENT_MS = 30_000;

export function UnsentBanner() {
  const now = useMinute();
  const navigation = useNavigation();
  const online = useOnline();
  const items = useQueuedItems();
  const { length: refused } = items.filter(({ refusal }) => refusal);
  const waiting = items.length > 0 && (!online || now - items[0].key > USUALLY_SENT_MS);
  if (!refused && !waiting) return null;
  const news = refused
    ? { tone: 'red', icon: 'alert-circle', text: `${counted(refused, 'item')} couldn’t be sent` }
    : {
        icon: 'cloud-upload',
        text: `${counted(items.length, 'item')} waiting ${online ? 'to be sent' : 'for a connection'}`,
      };
  return (
    <Notice {...news} onPress={() => navigation.navigate('Unsent')}>
      <Icon name="chevron-forward" size={18} color={color.outline} />
    </Notice>
  );
}
