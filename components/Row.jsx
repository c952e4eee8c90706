import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { Stack } from './Flow';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A line inside a card or a sheet. One that opens something shows a chevron unless given `trailing`. */
export function Row({ icon, leading, title, subtitle, trailing, children, ...tap }) {
  const chevron = tap.onPress && <Icon name="chevron-forward" size={18} color={color.outline} />;
  return (
    <Tap {...tap} style={styles.row}>
      {icon ? <Icon name={icon} size={22} color={color.link} /> : leading}
      <Stack gap="none" fills>
        <Text kind="label">{title}</Text>
        {subtitle ? <Text kind="small">{subtitle}</Text> : null}
        {children}
      </Stack>
      {trailing ?? chevron}
    </Tap>
  );
}

const MARKS = {
  radio: ['radio-button-off', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
};

export function ChoiceRow({ chosen, role = 'radio', ...row }) {
  const mark = (
    <Icon
      name={MARKS[role][Number(chosen)]}
      size={24}
      color={chosen ? color.purple : color.outline}
    />
  );
  return <Row {...row} role={role} aria-checked={chosen} trailing={mark} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.row,
    backgroundColor: color.row,
  },
});
