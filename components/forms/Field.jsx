import { Platform, StyleSheet, TextInput } from 'react-native';
import { font } from '@/constants/fonts';
import { color, fontSize, radius, space, tone } from '@/constants/theme';
import { Line, Stack } from '../Flow';
import { Icon } from '../Icon';
import { Text } from '../Text';

// Pasted text can hold a NUL or half a surrogate pair, which nobody can see and the server refuses.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function Problem({ text, ref }) {
  if (!text) return null;
  return (
    <Line ref={ref} gap="xs" role="alert" accessibilityLiveRegion="polite">
      <Icon name="alert-circle" size={16} color={tone.red.text} />
      <Text kind="smallLabel" color={tone.red.text}>
        {text}
      </Text>
    </Line>
  );
}

/** A label above a control, and its problem below. */
export function Labelled({ label, problem, problemRef, children }) {
  return (
    <Stack>
      {label ? <Text kind="label">{label}</Text> : null}
      {children}
      <Problem ref={problemRef} text={problem} />
    </Stack>
  );
}

/** `unlabelled` is for a field that stands under its question already. */
export function Field({
  label,
  unlabelled,
  problem,
  problemRef,
  onChange,
  lines,
  style,
  ...input
}) {
  return (
    <Labelled label={!unlabelled && label} problem={problem} problemRef={problemRef}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        placeholderTextColor={color.muted}
        onChangeText={(text) => onChange(text.replace(UNSTORABLE, ''))}
        // The page does the scrolling, which keeps the cursor above the keyboard.
        {...(lines && { multiline: true, scrollEnabled: false })}
        style={[
          styles.field,
          lines && [styles.growing, { minHeight: 26 + lines * 22 }],
          problem && styles.wrong,
          style,
        ]}
        {...input}
      />
    </Labelled>
  );
}

export const fieldBox = {
  minHeight: 48,
  padding: space.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: color.outline,
  borderRadius: radius.row,
  backgroundColor: color.card,
};

// Under 16, an iPhone's browser zooms in on the field.
export const fieldLook = {
  ...fieldBox,
  color: color.ink,
  fontFamily: font.regular,
  fontSize: fontSize.lead,
};

const styles = StyleSheet.create({
  field: fieldLook,
  growing: Platform.select({
    web: { fieldSizing: 'content' },
    default: { textAlignVertical: 'top' },
  }),
  wrong: { borderColor: tone.red.fill },
});
