import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { singleTap } from '@/utils/singleTap';
import { IconButton } from '../Button';
import { Line, Stack } from '../Flow';
import { Text } from '../Text';
import { SheetWindow } from './SheetWindow';

/**
 * A bottom sheet, open while it is rendered. It steps aside while a screen it opened is on top.
 * `list` takes the place of `children` where the content does its own scrolling.
 */
export function Sheet({ title, subtitle, onClose, footer, list, children }) {
  const { twoColumns } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SheetWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, twoColumns && styles.centered]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={singleTap(onClose)} style={styles.outside} />
        <View
          style={[
            styles.sheet,
            twoColumns && styles.floating,
            { marginTop: top + 48, paddingBottom: bottom },
          ]}
        >
          <Line style={styles.head}>
            <Stack gap="none" fills>
              <Text kind="heading" color={color.plum} heading={2}>
                {title}
              </Text>
              {subtitle ? <Text kind="small">{subtitle}</Text> : null}
            </Stack>
            <IconButton
              icon="close"
              label="Close"
              color={color.ink}
              onPress={onClose}
              style={styles.close}
            />
          </Line>
          {list ?? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={sheetBody}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Line wraps style={sheetBody}>
              {footer}
            </Line>
          )}
        </View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

export const sheetBody = { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg };

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: color.scrim,
  },
  centered: { justifyContent: 'center' },
  outside: { position: 'absolute', inset: 0, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: color.card,
  },
  floating: { marginBottom: 48, borderRadius: radius.bar },
  head: { padding: space.lg, paddingBottom: space.md },
  close: { backgroundColor: color.row },
});
