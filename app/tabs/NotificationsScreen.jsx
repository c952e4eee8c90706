import { counted } from '@transom/domain/text';
import { TextButton } from '@/components/Button';
import { Line } from '@/components/Flow';
import { FeedItem } from '@/components/notifications/FeedItem';
import { TabPage } from '@/components/pages/TabPage';
import { Blank } from '@/components/states/Blank';
import { Text } from '@/components/Text';
import { openTarget } from '@/config/targets';
import { useNotifications, useUnreadCount } from '@/hooks/useNotifications';

export function NotificationsScreen({ navigation }) {
  const { feed, markAll, markOne } = useNotifications();
  const unread = useUnreadCount();

  function open(notification) {
    if (!notification.read) markOne(notification);
    openTarget(navigation, notification.targetPath);
  }
  return (
    <TabPage
      title="Notifications"
      read={feed}
      columns={1}
      renderItem={(notification) => (
        <FeedItem notification={notification} onPress={() => open(notification)} />
      )}
      empty={
        <Blank
          icon="notifications"
          title="No notifications"
          text="Requests, reminders, comments and new results will appear here."
        />
      }
    >
      {unread > 0 && (
        <Line spread>
          <Text kind="label">{counted(unread, 'unread notification')}</Text>
          <TextButton
            snug
            needsConnection
            kind="primary"
            title="Mark all read"
            icon="checkmark-done"
            onPress={markAll.run}
          />
        </Line>
      )}
    </TabPage>
  );
}
