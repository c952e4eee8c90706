import { Linking, Platform } from 'react-native';
import { Porch } from '@/components/auth/Porch';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';

export function UpdateScreen({ config: { minVersion, iosUrl, androidUrl } }) {
  const { version } = useServices();
  const stores = [
    { title: 'Open the App Store', url: Platform.OS !== 'android' && iosUrl },
    { title: 'Open Google Play', url: Platform.OS !== 'ios' && androidUrl },
  ].filter(({ url }) => url);
  return (
    <Porch
      title="Update Transom"
      text={`You have version ${version}, and your school needs ${minVersion} or later.`}
    >
      {stores.map(({ title, url }) => (
        <Button
          key={title}
          title={title}
          icon="download-outline"
          onPress={() => Linking.openURL(url)}
        />
      ))}
      {stores.length === 0 && (
        <Text centered>Ask your school’s administrator for the new version.</Text>
      )}
      <Text kind="small" centered>
        Your drafts and unsent work will still be here afterwards.
      </Text>
    </Porch>
  );
}
