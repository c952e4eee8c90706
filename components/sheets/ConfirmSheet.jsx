import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export function ConfirmSheet({ text, kind = 'danger', confirm, onConfirm, children, ...sheet }) {
  function goAhead() {
    sheet.onClose();
    onConfirm();
  }
  const footer = (
    <>
      <Button grows kind="outline" title="Cancel" onPress={sheet.onClose} />
      <Button grows kind={kind} title={confirm} onPress={goAhead} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
