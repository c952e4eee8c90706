import { useNavigation } from '@react-navigation/native';
import { counted } from '@transom/domain/text';
import { color } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useQueuedItems } from '@/hooks/useOutbox';
import { Icon } from '../Icon';
import { Notice } from '../Panel';

export function UnsentBanner() {
  const navigation = useNavigation();
  const online = useOnline();
  const items = useQueuedItems();
  const { length: refused } = items.filter(({ refusal }) => refusal);
  if (refused === 0 && (online || items.length === 0)) return null;
  const news = refused
    ? { tone: 'red', icon: 'alert-circle', text: `${counted(refused, 'item')} couldn’t be sent` }
    : { icon: 'cloud-upload', text: `${counted(items.length, 'item')} waiting for a connection` };
  return (
    <Notice {...news} onPress={() => navigation.navigate('Unsent')}>
      <Icon name="chevron-forward" size={18} color={color.outline} />
    </Notice>
  );
}
