import { useSheet } from '@/hooks/useSheet';
import { IconButton, TextButton } from './Button';
import { ChoiceSheet } from './sheets/ChoiceSheet';

/** Names the chosen option, and opens a sheet of the others. */
export function ChoiceButton({ onChange, snug, onlyIcon, ...choice }) {
  const [sheet, open] = useSheet();
  const { label } = choice.options.find(({ value }) => value === choice.value) ?? choice.options[0];
  const choose = () => open(<ChoiceSheet {...choice} onChoose={({ value }) => onChange(value)} />);
  return (
    <>
      {onlyIcon ? (
        <IconButton icon={onlyIcon} label={label} onPress={choose} />
      ) : (
        <TextButton snug={snug} title={label} icon="chevron-down" onPress={choose} />
      )}
      {sheet}
    </>
  );
}
