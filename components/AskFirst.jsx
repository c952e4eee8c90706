import { useSheet } from '@/hooks/useSheet';
import { TextButton } from './Button';
import { ConfirmSheet } from './sheets/ConfirmSheet';

/** A button for something destructive. `as` is the kind of button. */
export function AskFirst({
  as: Trigger = TextButton,
  title,
  question,
  warning,
  onConfirm,
  ...button
}) {
  const [sheet, open] = useSheet();
  const ask = () =>
    open(<ConfirmSheet title={question} text={warning} confirm={title} onConfirm={onConfirm} />);
  return (
    <>
      <Trigger {...button} kind="danger" title={title} onPress={ask} />
      {sheet}
    </>
  );
}
