import { StyleSheet } from 'react-native';
import { color, space } from '@/constants/theme';
import { SmallDoorway } from '../art/SmallDoorway';
import { Card } from '../Card';
import { Text } from '../Text';

/** Stands where there is nothing to show: a drawing, what is missing, and the next step. */
export function Blank({ icon, title, text, children }) {
  return (
    <Card style={styles.blank}>
      <SmallDoorway icon={icon} />
      <Text kind="heading" color={color.plum} heading={2} centered>
        {title}
      </Text>
      <Text kind="quiet" centered style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: space.xl },
  text: { maxWidth: 380 },
});
